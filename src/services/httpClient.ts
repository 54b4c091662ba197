import axios, { AxiosError, isAxiosError, isCancel, type AxiosInstance } from "axios";
import { getLanguage, i18n } from "@/locales/i18n";
import type { Schemas } from "@/types/api";
import { ApiError } from "@/utils/apiError";

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
    apiUrl: string;
    getToken(): string | undefined;
    onUnauthorized(error: ApiError): void;
    onUnreachable(): void;
}

function toApiError({ response, code }: AxiosError<Partial<Schemas["Error"]> | undefined>): ApiError {
    if (!response) {
        const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
        return new ApiError(i18n.t(isTimeout ? "errors.timeout" : "errors.network"), "network_error");
    }
    return new ApiError(
        response.data?.message ?? i18n.t("errors.unexpected"),
        response.data?.code ?? "unexpected",
        response.status,
    );
}

export function createHttpClient({
    apiUrl,
    getToken,
    onUnauthorized,
    onUnreachable,
}: HttpClientOptions): AxiosInstance {
    const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

    client.interceptors.request.use((config) => {
        const token = getToken();
        if (token) config.headers.Authorization ??= `Bearer ${token}`;
        config.headers["Accept-Language"] = getLanguage();
        return config;
    });

    client.interceptors.response.use(undefined, (error: unknown) => {
        if (isCancel(error) || !isAxiosError(error)) throw error;
        const apiError = toApiError(error);
        // A late 401 for an earlier session must not end the current one.
        const isCurrentSession = error.config?.headers?.Authorization === `Bearer ${getToken()}`;
        if (apiError.status === 401 && isCurrentSession) onUnauthorized(apiError);
        if (apiError.status === undefined) onUnreachable();
        throw apiError;
    });

    return client;
}
