import { createRoute } from "@hono/zod-openapi";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import {
    getClinicProfile,
    getDoctorProfile,
    requestIdentityChange,
    updateClinicProfile,
    updateDoctorProfile,
} from "./profiles";
import {
    clinicChangesSchema,
    doctorChangesSchema,
    doctorIdentitySchema,
    ownClinicSchema,
    ownDoctorSchema,
} from "./provider-schemas";

export const providerProfileRoutes = createRouter();

providerProfileRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/profile",
        summary: "Get the operator's clinic",
        ...declareAccess("clinic"),
        responses: describeJsonResponse(ownClinicSchema),
    }),
    async (context) => {
        return context.json(await getClinicProfile(context.var.dependencies.database, getViewer(context).id), 200);
    },
);

providerProfileRoutes.openapi(
    createRoute({
        method: "patch",
        path: "/clinic/profile",
        summary: "Edit the clinic's description, address, photos or opening hours",
        ...declareAccess("clinic"),
        request: { body: describeJsonBody(clinicChangesSchema) },
        responses: describeJsonResponse(ownClinicSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        return context.json(await updateClinicProfile(database, getViewer(context).id, context.req.valid("json")), 200);
    },
);

providerProfileRoutes.openapi(
    createRoute({
        method: "get",
        path: "/doctor/profile",
        summary: "Get the doctor's own profile",
        ...declareAccess("doctor"),
        responses: describeJsonResponse(ownDoctorSchema),
    }),
    async (context) => {
        return context.json(await getDoctorProfile(context.var.dependencies.database, getViewer(context).id), 200);
    },
);

providerProfileRoutes.openapi(
    createRoute({
        method: "patch",
        path: "/doctor/profile",
        summary: "Edit the profile fields that need no review",
        ...declareAccess("doctor"),
        request: { body: describeJsonBody(doctorChangesSchema) },
        responses: describeJsonResponse(ownDoctorSchema),
    }),
    async (context) => {
        const { dependencies } = context.var;
        const doctor = await updateDoctorProfile(dependencies, getViewer(context).id, context.req.valid("json"));
        return context.json(doctor, 200);
    },
);

providerProfileRoutes.openapi(
    createRoute({
        method: "put",
        path: "/doctor/identity-change",
        summary: "Submit a new name or licence for review",
        ...declareAccess("doctor"),
        request: { body: describeJsonBody(doctorIdentitySchema) },
        responses: describeJsonResponse(ownDoctorSchema),
    }),
    async (context) => {
        const { dependencies } = context.var;
        const doctor = await requestIdentityChange(dependencies, getViewer(context).id, context.req.valid("json"));
        return context.json(doctor, 200);
    },
);
