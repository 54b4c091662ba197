import fc from "fast-check";
import { createSolidImage, createUploadForm } from "../media/uploads";
import type { ApiClient } from "../support/api-client";
import { corruptOneMember } from "./invalid-values";
import type { Operation } from "./operations";
import { createValidArbitrary, type ValueSource } from "./valid-values";

type Fields = Record<string, unknown>;

export interface RequestInput {
    path?: Fields;
    query?: Fields;
    header?: Fields;
    body?: unknown;
}

const imageBytes = await createSolidImage().png().toBuffer();

export function createValidInputArbitrary(operation: Operation, source: ValueSource) {
    return createValidArbitrary(operation.inputSchema, source) as fc.Arbitrary<RequestInput>;
}

/** Half of the inputs match the operation's schemas, and half have one invalid member. */
export function createInputArbitrary(operation: Operation, source: ValueSource) {
    const validArbitrary = createValidInputArbitrary(operation, source);
    const isReplaceable = (valuePath: string[]) => valuePath.length > 1 || valuePath[0] === "body";
    return fc.oneof(validArbitrary, corruptOneMember(validArbitrary, isReplaceable));
}

/** Takes a request that returned `cursor`, and continues it with one member of the cursor replaced. */
export function createCursorInputArbitrary(input: RequestInput, cursor: string) {
    const sortKey: unknown = JSON.parse(Buffer.from(cursor, "base64url").toString());
    return corruptOneMember(fc.constant(sortKey)).map((value): RequestInput => {
        const corruptCursor = Buffer.from(JSON.stringify(value)).toString("base64url");
        return { ...input, query: { ...input.query, cursor: corruptCursor } };
    });
}

function toText(value: unknown) {
    return (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed();
}

function toTextEntries(fields: Fields = {}) {
    return Object.entries(fields).flatMap(([name, value]): [string, string][] =>
        value === undefined ? [] : [[name, toText(value)]],
    );
}

/** A text `file` becomes the name of a valid image, and any other value becomes the file's content. */
function toUploadForm(body: unknown) {
    const file = (body as Fields | null | undefined)?.file;
    return typeof file === "string"
        ? createUploadForm(imageBytes, file)
        : createUploadForm(Buffer.from(toText(file ?? "")));
}

export function sendInput(client: ApiClient, operation: Operation, input: RequestInput) {
    const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
        encodeURIComponent(toText(input.path?.[name] ?? "")),
    );
    const query = new URLSearchParams(toTextEntries(input.query));
    // A header value cannot hold arbitrary characters.
    const headers = Object.fromEntries(toTextEntries(input.header).map(([name, value]) => [name, encodeURI(value)]));
    const body = operation.isMultipart ? toUploadForm(input.body) : input.body;
    return client.sendRequest(operation.method, `${path}?${query}`, body, { headers });
}
