import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getOperatedClinicId } from "../staff";
import { archiveListing, createListing, updateListing } from "./listing-edits";
import { getOwnListing, listOwnListings } from "./listing-queries";
import { listingChangesSchema, listingInputSchema, ownListingQuerySchema, ownListingSchema } from "./listing-schemas";

export const ownListingRoutes = createRouter();

ownListingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/listings",
        summary: "List the clinic's unarchived listings, newest first",
        ...declareAccess("clinic"),
        request: { query: ownListingQuerySchema },
        responses: describeJsonResponse(createPageSchema(ownListingSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const clinicId = await getOperatedClinicId(database, getViewer(context).id);
        const page = await listOwnListings(database, clinicId, context.req.valid("query"), context.var.locale);
        return context.json(page, 200);
    },
);

ownListingRoutes.openapi(
    createRoute({
        method: "post",
        path: "/clinic/listings",
        summary: "Create a listing",
        ...declareAccess("clinic"),
        request: { body: describeJsonBody(listingInputSchema) },
        responses: describeJsonResponse(ownListingSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const listing = await createListing(dependencies, getViewer(context).id, context.req.valid("json"));
        return context.json(await getOwnListing(dependencies.database, listing, locale), 200);
    },
);

ownListingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/listings/{id}",
        summary: "Get one of the clinic's listings",
        ...declareAccess("clinic"),
        request: { params: idParameters },
        responses: describeJsonResponse(ownListingSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const { id } = context.req.valid("param");
        const clinicId = await getOperatedClinicId(database, getViewer(context).id);
        return context.json(await getOwnListing(database, { clinicId, id }, context.var.locale), 200);
    },
);

ownListingRoutes.openapi(
    createRoute({
        method: "patch",
        path: "/clinic/listings/{id}",
        summary: "Edit, deactivate or reactivate a listing",
        ...declareAccess("clinic"),
        request: { params: idParameters, body: describeJsonBody(listingChangesSchema) },
        responses: describeJsonResponse(ownListingSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const { id } = context.req.valid("param");
        const listing = await updateListing(dependencies, getViewer(context).id, id, context.req.valid("json"));
        return context.json(await getOwnListing(dependencies.database, listing, locale), 200);
    },
);

ownListingRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/clinic/listings/{id}",
        summary: "Archive a listing",
        ...declareAccess("clinic"),
        request: { params: idParameters },
        responses: emptyResponse,
    }),
    async (context) => {
        await archiveListing(context.var.dependencies, getViewer(context).id, context.req.valid("param").id);
        return context.body(null, 204);
    },
);
