import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import type * as Tensorflow from "@tensorflow/tfjs-core";
import type * as HumanModule from "@vladmandic/human";

const MODEL_URL_PREFIX = "file://models/";

// Human is CommonJS and must share one TensorFlow instance with this file, so both are loaded with require.
const requirePackage = createRequire(import.meta.url);
const { io } = requirePackage("@tensorflow/tfjs-core") as typeof Tensorflow;
const humanDirectory = path.join(path.dirname(requirePackage.resolve("@vladmandic/human")), "..");
const wasmDirectory = path.dirname(requirePackage.resolve("@tensorflow/tfjs-backend-wasm"));

async function readModel(fileName: string): Promise<Tensorflow.io.ModelArtifacts> {
    const readModelFile = (name: string): Promise<Buffer> => readFile(path.join(humanDirectory, "models", name));
    const modelJson = JSON.parse((await readModelFile(fileName)).toString()) as Tensorflow.io.ModelJSON;
    return io.getModelArtifactsForJSON(modelJson, async (manifest) => {
        const shards = await Promise.all(manifest.flatMap((group) => group.paths).map(readModelFile));
        return [io.getWeightSpecs(manifest), new Uint8Array(Buffer.concat(shards)).buffer];
    });
}

function routeModelUrl(url: string | string[]): Tensorflow.io.IOHandler | null {
    if (typeof url !== "string" || !url.startsWith(MODEL_URL_PREFIX)) return null;
    return { load: () => readModel(url.slice(MODEL_URL_PREFIX.length)) };
}

/** Loads the face detector and the face mesh from the installed packages, with no network access. */
export async function loadDetector(): Promise<HumanModule.Human> {
    // The router type omits the null that declines a URL.
    io.registerLoadRouter(routeModelUrl as Parameters<typeof io.registerLoadRouter>[0]);
    // The export map of Human 3.3 has no valid entry for its documented WebAssembly build.
    const { Human } = requirePackage(path.join(humanDirectory, "dist", "human.node-wasm.js")) as typeof HumanModule;
    const disabled = { enabled: false };
    const human = new Human({
        backend: "wasm",
        wasmPath: wasmDirectory + path.sep,
        modelBasePath: MODEL_URL_PREFIX,
        // Any other value reuses the result of the previous photo when the next one looks similar.
        cacheSensitivity: 0,
        filter: disabled,
        gesture: disabled,
        body: disabled,
        hand: disabled,
        face: {
            detector: { maxDetected: 3, minConfidence: 0.55, rotation: true },
            iris: disabled,
            emotion: disabled,
            description: disabled,
        },
    });
    await human.load();
    const loadedModels = human.models.loaded();
    if (!loadedModels.includes("blazeface") || !loadedModels.includes("facemesh")) {
        throw new Error(`Expected the models blazeface and facemesh, loaded: [${loadedModels.join(", ")}]`);
    }
    return human;
}
