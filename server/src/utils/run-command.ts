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
