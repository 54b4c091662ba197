import { readFileSync } from "node:fs";
import type { AccessRule } from "@/modules/accounts/access";

/** The JSON Schema keywords that the API's inputs use. */
export interface Schema {
    $ref?: string;
    allOf?: Schema[];
    type?: string | string[];
    format?: string;
    pattern?: string;
    enum?: unknown[];
    minimum?: number;
    maximum?: number;
    minLength?: number;
    maxLength?: number;
    items?: Schema;
    minItems?: number;
    maxItems?: number;
    properties?: Record<string, Schema>;
    required?: string[];
}

interface OperationObject {
    "x-access": AccessRule;
    parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
    requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation {
    method: string;
    path: string;
    access: AccessRule;
    isMultipart: boolean;
    /** One object schema with the properties `path`, `query`, `header` and `body`. */
    inputSchema: Schema;
}

interface OpenApiDocument {
    paths: Record<string, Record<string, OperationObject>>;
    components: { schemas: Record<string, Schema> };
}

const document: OpenApiDocument = JSON.parse(readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"));

export function resolveSchema(schema: Schema): Schema {
    if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split("/").at(-1) ?? ""] ?? {});
    if (!schema.allOf) return schema;
    const parts = schema.allOf.map(resolveSchema);
    return {
        ...Object.assign({}, ...parts),
        properties: Object.assign({}, ...parts.map(({ properties }) => properties)),
        required: parts.flatMap(({ required = [] }) => required),
    };
}

function toInputSchema({ parameters = [], requestBody }: OperationObject): Schema {
    const properties: Record<string, Schema> = {};
    for (const location of ["path", "query", "header"]) {
        const members = parameters.filter((parameter) => parameter.in === location);
        if (members.length === 0) continue;
        properties[location] = {
            type: "object",
            properties: Object.fromEntries(members.map(({ name, schema }) => [name, schema])),
            required: members.filter(({ required }) => required).map(({ name }) => name),
        };
    }
    const [content] = Object.values(requestBody?.content ?? {});
    if (content) properties.body = content.schema;
    return { type: "object", properties, required: Object.keys(properties) };
}

/** Operations that remove what others need run later: reads, writes, reviewer decisions, deletions, account deletion. */
function getRunOrder({ method, path, access }: Operation) {
    if (method === "GET") return path.includes("{") ? 1 : 0;
    if (method === "DELETE") return path === "/me" ? 5 : 4;
    return access === "reviewer" ? 3 : 2;
}

export function listOperations(): Operation[] {
    const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
        Object.entries(pathItem).map(([method, operation]) => ({
            method: method.toUpperCase(),
            path,
            access: operation["x-access"],
            isMultipart: operation.requestBody?.content["multipart/form-data"] !== undefined,
            inputSchema: toInputSchema(operation),
        })),
    );
    return operations.sort((first, second) => getRunOrder(first) - getRunOrder(second));
}
