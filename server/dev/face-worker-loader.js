// A worker thread inherits no TypeScript loader from tsx or Vitest, so this entry point registers one.
import { register } from "tsx/esm/api";

register();

export default (await import("../src/adapters/face/face-detection.worker.ts")).default;
