/** Runs an entry point. A failure is reported as one line on stderr, with exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        const cause = error instanceof Error && error.cause instanceof Error ? ` (${error.cause.message})` : "";
        process.stderr.write(`${error instanceof Error ? error.message : String(error)}${cause}\n`);
        process.exit(1);
    }
}

/** Runs `stop` once on SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
    let isStopping = false;
    for (const signal of ["SIGINT", "SIGTERM"]) {
        process.on(signal, () => {
            if (isStopping) return;
            isStopping = true;
            void runCommand(stop).then(() => process.exit(0));
        });
    }
}
