import type { Context } from "hono";
import type { AppEnvironment } from "@/http/router";
import type { Locale } from "@/locales/locale";
import { getViewer } from "@/modules/accounts/access";

/** The user and language for which a conversation or design request is rendered. */
export interface Reader {
    viewerId: string;
    locale: Locale;
}

export function getReader(context: Pick<Context<AppEnvironment>, "var">): Reader {
    return { viewerId: getViewer(context).id, locale: context.var.locale };
}
