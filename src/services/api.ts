import type { AxiosInstance, AxiosRequestConfig } from "axios";
import type { PathsWithMethod, SuccessResponseJSON } from "openapi-typescript-helpers";
import type { Paths } from "@/types/api";

type Method = "get" | "post" | "put" | "patch" | "delete";

type RequestOptions<Operation> = Pick<AxiosRequestConfig, "signal" | "headers"> & {
    path?: Operation extends { parameters: { path: infer Path } } ? Path : never;
    query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
    body?: Operation extends { requestBody?: { content: { "application/json": infer Body } } } ? Body : never;
};

type ResponseBody<Operation> = Operation extends { responses: { 204: unknown } }
    ? void
    : SuccessResponseJSON<Operation & Record<string, unknown>>;

type ApiCall<M extends Method> = <Path extends PathsWithMethod<Paths, M>>(
    path: Path,
    options?: RequestOptions<Paths[Path][M]>,
) => Promise<ResponseBody<Paths[Path][M]>>;

/** Calls typed from the server's OpenAPI file. `client` is the axios instance, for multipart uploads. */
export type Api = { [M in Method]: ApiCall<M> } & { client: AxiosInstance };

function fillPath(template: string, parameters: Record<string, unknown> = {}): string {
    return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => encodeURIComponent(String(parameters[name])));
}

export function createApi(client: AxiosInstance): Api {
    function createCall<M extends Method>(method: M): ApiCall<M> {
        return async (template, { path, query, body, ...config } = {}) => {
            const url = fillPath(template, path as Record<string, unknown> | undefined);
            return (await client.request({ ...config, method, url, params: query, data: body })).data;
        };
    }

    return {
        client,
        get: createCall("get"),
        post: createCall("post"),
        put: createCall("put"),
        patch: createCall("patch"),
        delete: createCall("delete"),
    };
}
