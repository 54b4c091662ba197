import { createRoute } from "@hono/zod-openapi";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getApplications, submitClinicApplication, submitDoctorApplication } from "./applications";
import { toOwnClinic, toOwnDoctor } from "./own-providers";
import {
    applicationsSchema,
    clinicApplicationSchema,
    doctorApplicationSchema,
    ownClinicSchema,
    ownDoctorSchema,
} from "./provider-schemas";

export const applicationRoutes = createRouter();

applicationRoutes.openapi(
    createRoute({
        method: "get",
        path: "/applications",
        summary: "Get the account's clinic and doctor applications",
        ...declareAccess("user"),
        responses: describeJsonResponse(applicationsSchema),
    }),
    async (context) => {
        return context.json(await getApplications(context.var.dependencies.database, getViewer(context).id), 200);
    },
);

applicationRoutes.openapi(
    createRoute({
        method: "put",
        path: "/applications/clinic",
        summary: "Apply for a clinic, or resubmit a rejected application",
        ...declareAccess("consumer"),
        request: { body: describeJsonBody(clinicApplicationSchema) },
        responses: describeJsonResponse(ownClinicSchema),
    }),
    async (context) => {
        const { dependencies } = context.var;
        const clinic = await submitClinicApplication(dependencies, getViewer(context).id, context.req.valid("json"));
        return context.json(toOwnClinic(clinic), 200);
    },
);

applicationRoutes.openapi(
    createRoute({
        method: "put",
        path: "/applications/doctor",
        summary: "Apply as a doctor, or resubmit a rejected application",
        ...declareAccess("consumer"),
        request: { body: describeJsonBody(doctorApplicationSchema) },
        responses: describeJsonResponse(ownDoctorSchema),
    }),
    async (context) => {
        const { dependencies } = context.var;
        const doctor = await submitDoctorApplication(dependencies, getViewer(context).id, context.req.valid("json"));
        return context.json(toOwnDoctor(doctor), 200);
    },
);
