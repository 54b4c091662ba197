import { bodyLimit } from "hono/body-limit";
import { except } from "hono/combine";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { handleError } from "@/http/error-handler";
import { healthRoutes } from "@/http/health-routes";
import { logRequest } from "@/http/request-log";
import { createRouter, type Router } from "@/http/router";
import { selectLocale } from "@/locales/locale";
import { serverModules } from "@/server-modules";

const MAX_JSON_BODY_BYTES = 256 * 1024;

export function mountRoutes(app: Router): Router {
    app.route("/", healthRoutes);
    for (const router of serverModules.flatMap((serverModule) => serverModule.routers)) {
        app.route("/", router);
    }
    return app;
}

export function createApp(dependencies: Dependencies): Router {
    const app = createRouter();
    app.use((context, next) => {
        context.set("dependencies", dependencies);
        context.set("locale", selectLocale(context.req.header("accept-language")));
        return next();
    });
    app.use(logRequest);
    app.on(
        ["POST", "PUT", "PATCH", "DELETE"],
        "*",
        // POST /media enforces its own, larger limit.
        except(
            "/media",
            bodyLimit({
                maxSize: MAX_JSON_BODY_BYTES,
                onError: () => {
                    throw new ApiError("request_too_large");
                },
            }),
        ),
    );
    app.onError(handleError);
    app.notFound((context) => handleError(new ApiError("not_found"), context));
    return mountRoutes(app);
}
