import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { handleError } from "@/http/error-handler";
import { healthRoutes } from "@/http/health-routes";
import { observeRequest } from "@/http/observe-request";
import { limitBodySize, limitRequestRate } from "@/http/request-limits";
import { createRouter, type Router } from "@/http/router";
import { selectLocale } from "@/locales/locale";
import { serverModules } from "@/server-modules";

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
    app.use(observeRequest, limitRequestRate(dependencies.settings.requestsPerMinute));
    app.on(["POST", "PUT", "PATCH", "DELETE"], "*", limitBodySize);
    app.onError(handleError);
    app.notFound((context) => handleError(new ApiError("not_found"), context));
    return mountRoutes(app);
}
