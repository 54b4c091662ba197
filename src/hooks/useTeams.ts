import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
    answerInvitation,
    cancelInvitation,
    endMembership,
    getTeam,
    inviteDoctor,
    previewMembershipEnd,
    type InvitationAnswer,
    type TeamRole,
} from "@/services/teams";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";
import { useConfirm } from "./useConfirm";
import { useServices } from "./useServices";

const teamKeys = { all: ["team"] as const, ofRole: (role: TeamRole) => ["team", role] as const };

function useRefreshTeam(): () => Promise<void> {
    const queryClient = useQueryClient();
    return () => queryClient.invalidateQueries({ queryKey: teamKeys.all });
}

export function useTeam(role: TeamRole): UseQueryResult<Schemas["Team"]> {
    const { api } = useServices();
    return useQuery({ queryKey: teamKeys.ofRole(role), queryFn: () => getTeam(api, role), staleTime: 0 });
}

export function useInviteDoctor(): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    return useMutation({
        mutationFn: (licenceNo) => inviteDoctor(api, licenceNo),
        onSuccess: useRefreshTeam(),
        meta: { showsOwnError: true },
    });
}

export function useCancelInvitation(): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    return useMutation({ mutationFn: (id) => cancelInvitation(api, id), onSettled: useRefreshTeam() });
}

export function useAnswerInvitation(): UseMutationResult<void, Error, InvitationAnswer> {
    const { api } = useServices();
    return useMutation({ mutationFn: (answer) => answerInvitation(api, answer), onSettled: useRefreshTeam() });
}

/** Ends the membership with a party, after the user has confirmed the listings and refunds that it affects. */
export function useEndMembership(role: TeamRole): UseMutationResult<void, Error, Schemas["TeamParty"]> {
    const { api } = useServices();
    const { t } = useTranslation("providers");
    const confirm = useConfirm();
    const queryClient = useQueryClient();
    return useMutation({
        async mutationFn({ id, name }) {
            const preview = await previewMembershipEnd(api, role, id);
            const isConfirmed = await confirm({
                title: t(`membership.${role}.title`, { name }),
                message: t("membership.consequences", { ...preview, refundAmount: formatYuan(preview.refundAmount) }),
                confirmLabel: t(`membership.${role}.action`),
                isDestructive: true,
            });
            if (!isConfirmed) return;
            await endMembership(api, role, id);
            await queryClient.invalidateQueries();
        },
    });
}
