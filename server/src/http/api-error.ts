import type { ContentfulStatusCode } from "hono/utils/http-status";
import { errorDefinitions, type ErrorCode } from "@/locales";
import { renderText, type Locale, type TextParameters } from "@/locales/locale";

interface ErrorBody {
    code: ErrorCode;
    message: string;
}

/** An expected failure. Its status and user-facing message are defined in `locales/` under `code`. */
export class ApiError extends Error {
    constructor(
        readonly code: ErrorCode,
        readonly parameters: TextParameters = {},
    ) {
        super(code);
    }

    get status(): ContentfulStatusCode {
        return errorDefinitions[this.code].status;
    }

    toBody(locale: Locale): ErrorBody {
        return { code: this.code, message: renderText(locale, errorDefinitions[this.code], this.parameters) };
    }
}
