import { createRoute, z } from "@hono/zod-openapi";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getOperatedClinicId, getOwnDoctorId } from "../staff";
import { answerInvitation, cancelInvitation, inviteDoctor } from "./invitations";
import { licenceNoSchema } from "./licences";
import { getClinicTeam, getDoctorClinics, teamSchema } from "./teams";

export const teamRoutes = createRouter();

teamRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/doctors",
        summary: "Get the clinic's doctors and open invitations",
        ...declareAccess("clinic"),
        responses: describeJsonResponse(teamSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const clinicId = await getOperatedClinicId(database, getViewer(context).id);
        return context.json(await getClinicTeam(database, clinicId, context.var.locale), 200);
    },
);

teamRoutes.openapi(
    createRoute({
        method: "post",
        path: "/clinic/invitations",
        summary: "Invite a verified doctor by licence number",
        ...declareAccess("clinic"),
        request: { body: describeJsonBody(z.object({ licenceNo: licenceNoSchema })) },
        responses: emptyResponse,
    }),
    async (context) => {
        await inviteDoctor(context.var.dependencies, getViewer(context).id, context.req.valid("json").licenceNo);
        return context.body(null, 204);
    },
);

teamRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/clinic/invitations/{id}",
        summary: "Cancel an open invitation",
        ...declareAccess("clinic"),
        request: { params: idParameters },
        responses: emptyResponse,
    }),
    async (context) => {
        await cancelInvitation(context.var.dependencies.database, getViewer(context).id, context.req.valid("param").id);
        return context.body(null, 204);
    },
);

teamRoutes.openapi(
    createRoute({
        method: "get",
        path: "/doctor/clinics",
        summary: "Get the doctor's clinics and open invitations",
        ...declareAccess("doctor"),
        responses: describeJsonResponse(teamSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const doctorId = await getOwnDoctorId(database, getViewer(context).id);
        return context.json(await getDoctorClinics(database, doctorId, context.var.locale), 200);
    },
);

teamRoutes.openapi(
    createRoute({
        method: "post",
        path: "/doctor/invitations/{id}/answer",
        summary: "Accept or decline an invitation",
        ...declareAccess("doctor"),
        request: { params: idParameters, body: describeJsonBody(z.object({ answer: z.enum(["accept", "decline"]) })) },
        responses: emptyResponse,
    }),
    async (context) => {
        await answerInvitation(context.var.dependencies, getViewer(context).id, {
            invitationId: context.req.valid("param").id,
            answer: context.req.valid("json").answer,
        });
        return context.body(null, 204);
    },
);
