import type { Logger } from "pino";
import type { FaceAnalyzer } from "@/adapters/face-analyzer";
import type { PaymentGateway } from "@/adapters/payment-gateway";
import type { PhotoStore } from "@/adapters/photo-store";
import type { SmsSender } from "@/adapters/sms-sender";
import type { PooledDatabase } from "@/database/client";
import type { SocketServer } from "@/http/socket-server";
import type { Clock } from "@/utils/time";

export interface Adapters {
    smsSender: SmsSender;
    paymentGateway: PaymentGateway;
    faceAnalyzer: FaceAnalyzer;
    photoStore: PhotoStore;
}

export interface Settings {
    /** Number of reverse proxies that append to X-Forwarded-For. With 0 the header is ignored. */
    trustedProxyCount: number;
    /** Limit for each client address, in each process. */
    requestsPerMinute: number;
    /** HMAC key of the stored sign-in codes. Every process needs the same one. */
    signInCodeKey: string;
}

/** Everything that routes, jobs and socket handlers receive from the entry point. */
export interface Dependencies extends Adapters {
    database: PooledDatabase;
    clock: Clock;
    logger: Logger;
    socketServer: SocketServer;
    settings: Settings;
}
