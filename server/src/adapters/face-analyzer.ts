import { availableParallelism } from "node:os";
import { Piscina } from "piscina";
import { ApiError } from "@/http/api-error";
import { MINUTE_MS, SECOND_MS } from "@/utils/time";
import { assessFace, type FaceAssessment } from "./face/assessment";
import { selectUsableFace, type FaceDetection } from "./face/quality";

const MAX_WORKER_COUNT = 2;
const MAX_QUEUE_LENGTH = 16;
const WORKER_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
/** Includes the time in the queue, and is shorter than the app's 15-second request timeout. */
const ANALYSIS_TIMEOUT_MS = 14 * SECOND_MS;

export interface FaceAnalyzer {
    /** Throws an ApiError if the photo is unusable or the analyzer is at capacity. */
    analyze(photo: { bytes: Buffer; fileName: string }): Promise<FaceAssessment>;
    close(): Promise<void>;
}

export interface FaceAnalyzerOptions {
    /** The worker's entry point. The build writes the default next to the main bundle. */
    workerUrl?: URL;
    workerCount?: number;
    maxQueueLength?: number;
}

/** Workers start on first use and stop when idle, since each holds its own copy of the models. */
export function createFaceAnalyzer({
    workerUrl = new URL("./face-detection.worker.js", import.meta.url),
    workerCount = Math.min(MAX_WORKER_COUNT, availableParallelism()),
    maxQueueLength = MAX_QUEUE_LENGTH,
}: FaceAnalyzerOptions = {}): FaceAnalyzer {
    const pool = new Piscina<Uint8Array, FaceDetection>({
        filename: workerUrl.href,
        minThreads: 0,
        maxThreads: workerCount,
        idleTimeout: WORKER_IDLE_TIMEOUT_MS,
        // The detector keeps state between its stages, so concurrent calls in one worker corrupt each other.
        concurrentTasksPerWorker: 1,
    });
    // Piscina's own maxQueue rejects with an untyped error, which cannot be told from a worker failure.
    const pendingTasks = new Set<AbortController>();

    // Emitted for a worker that fails outside a task, as on startup. Without a listener it terminates the process.
    pool.on("error", (error) => pendingTasks.forEach((task) => task.abort(error)));

    async function detectFaces(bytes: Buffer): Promise<FaceDetection> {
        if (pendingTasks.size >= workerCount + maxQueueLength) throw new ApiError("face_analysis_busy");
        const task = new AbortController();
        const timer = setTimeout(() => task.abort(new ApiError("face_analysis_busy")), ANALYSIS_TIMEOUT_MS);
        pendingTasks.add(task);
        try {
            return await pool.run(bytes, { signal: task.signal });
        } catch (error) {
            throw task.signal.reason ?? error;
        } finally {
            clearTimeout(timer);
            pendingTasks.delete(task);
        }
    }

    return {
        async analyze({ bytes }) {
            const detection = await detectFaces(bytes);
            return assessFace(selectUsableFace(detection).landmarks, detection.imageSize);
        },
        close: () => pool.destroy(),
    };
}
