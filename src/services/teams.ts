import type { Schemas } from "@/types/api";
import type { Api } from "./api";

/** The role of the signed-in party of a membership. */
export type TeamRole = "clinic" | "doctor";

export interface InvitationAnswer {
    invitationId: string;
    answer: "accept" | "decline";
}

const MEMBERSHIP_PATHS = { clinic: "/clinic/doctors/{id}", doctor: "/doctor/clinics/{id}" } as const;

export function getTeam(api: Api, role: TeamRole): Promise<Schemas["Team"]> {
    return api.get(role === "clinic" ? "/clinic/doctors" : "/doctor/clinics");
}

export function inviteDoctor(api: Api, licenceNo: string): Promise<void> {
    return api.post("/clinic/invitations", { body: { licenceNo } });
}

export function cancelInvitation(api: Api, id: string): Promise<void> {
    return api.delete("/clinic/invitations/{id}", { path: { id } });
}

export function answerInvitation(api: Api, { invitationId, answer }: InvitationAnswer): Promise<void> {
    return api.post("/doctor/invitations/{id}/answer", { path: { id: invitationId }, body: { answer } });
}

export function previewMembershipEnd(api: Api, role: TeamRole, id: string): Promise<Schemas["WithdrawalPreview"]> {
    return api.get(`${MEMBERSHIP_PATHS[role]}/withdrawal-preview`, { path: { id } });
}

export function endMembership(api: Api, role: TeamRole, id: string): Promise<void> {
    return api.delete(MEMBERSHIP_PATHS[role], { path: { id } });
}
