import { format } from "node:util";

let messages: string[] = [];
let expectedPattern: RegExp | undefined;

/** Permits console warnings and errors that match `pattern` until the end of the current test. */
export function expectConsoleOutput(pattern: RegExp) {
    expectedPattern = pattern;
}

/** Fails each test that logs an unexpected warning or error, such as an update outside act. */
export function installConsoleGuard() {
    console.warn = console.error = (...parts: unknown[]) => {
        const message = format(...parts);
        if (!expectedPattern?.test(message)) messages.push(message);
    };

    afterEach(() => {
        const unexpectedMessages = messages;
        messages = [];
        expectedPattern = undefined;
        if (unexpectedMessages.length > 0)
            throw new Error(`Unexpected console output:\n${unexpectedMessages.join("\n")}`);
    });
}
