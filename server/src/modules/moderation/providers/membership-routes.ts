import { createRoute } from "@hono/zod-openapi";
import { runTransaction } from "@/database/run-transaction";
import { createRouter, describeJsonResponse, emptyResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getOperatedClinicId, getOwnDoctorId } from "@/modules/catalog/staff";
import type { Database } from "@/database/client";
import { endMembership, previewWithdrawal, type Membership } from "@/use-cases/withdraw-provider";
import { withdrawalPreviewSchema } from "./schemas";

interface MembershipSide {
    role: "clinic" | "doctor";
    path: string;
    /** `counterpartId` is the path parameter: the other side of the membership. */
    getMembership(database: Database, userId: string, counterpartId: string): Promise<Membership>;
}

const MEMBERSHIP_SIDES: MembershipSide[] = [
    {
        role: "clinic",
        path: "/clinic/doctors/{id}",
        getMembership: async (database, userId, doctorId) => ({
            clinicId: await getOperatedClinicId(database, userId),
            doctorId,
        }),
    },
    {
        role: "doctor",
        path: "/doctor/clinics/{id}",
        getMembership: async (database, userId, clinicId) => ({
            clinicId,
            doctorId: await getOwnDoctorId(database, userId),
        }),
    },
];

export const membershipRoutes = createRouter();

for (const { role, path, getMembership } of MEMBERSHIP_SIDES) {
    membershipRoutes.openapi(
        createRoute({
            method: "get",
            path: `${path}/withdrawal-preview`,
            summary: "Count the listings, orders and money that ending a membership affects",
            ...declareAccess(role),
            request: { params: idParameters },
            responses: describeJsonResponse(withdrawalPreviewSchema),
        }),
        async (context) => {
            const { database } = context.var.dependencies;
            const membership = await getMembership(database, getViewer(context).id, context.req.valid("param").id);
            return context.json(await previewWithdrawal(database, membership), 200);
        },
    );

    membershipRoutes.openapi(
        createRoute({
            method: "delete",
            path,
            summary: "End a doctor's membership of a clinic, and refund the orders concerned",
            ...declareAccess(role),
            request: { params: idParameters },
            responses: emptyResponse,
        }),
        async (context) => {
            const { database, clock } = context.var.dependencies;
            const membership = await getMembership(database, getViewer(context).id, context.req.valid("param").id);
            await runTransaction(database, (transaction) => endMembership(transaction, membership, role, clock.now()));
            return context.body(null, 204);
        },
    );
}
