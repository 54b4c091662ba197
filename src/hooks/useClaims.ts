import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { createClaim, getClaim, listClaims } from "@/services/claims";
import { requestRefund } from "@/services/orders";
import type { Schemas } from "@/types/api";
import { isClaimReason, type ClaimType } from "@/types/claim";
import { findOpenClaim } from "@/utils/claims";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const claimKeys = {
    list: ["claims", "list"] as const,
    detail: (claimId: string) => ["claims", "detail", claimId] as const,
};

export function useClaims(): PagedQuery<Schemas["ClaimDetail"]> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: claimKeys.list, fetchPage: (cursor) => listClaims(api, cursor), staleTime: 0 });
}

export function useClaim(claimId: string): UseQueryResult<Schemas["ClaimDetail"]> {
    const { api } = useServices();
    return useQuery({ queryKey: claimKeys.detail(claimId), queryFn: () => getClaim(api, claimId), staleTime: 0 });
}

/** Resolves to the id of the new claim, or to undefined for a refund that needed no review. */
export function useSubmitClaim(type: ClaimType): UseMutationResult<string | undefined, Error, Schemas["ClaimInput"]> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        async mutationFn(input) {
            if (type === "compensation") return (await createClaim(api, input)).id;
            const { orderId, reason, description, photos } = input;
            const order = await requestRefund(api, orderId, { reason, description, photos });
            return findOpenClaim(order)?.id;
        },
        // A claim changes its order, the order lists and the profile's counts, even if the response was lost.
        onSettled: () => void queryClient.invalidateQueries(),
    });
}

export function useClaimReasonLabel(): (reason: string) => string {
    const { t } = useTranslation("claims");
    return (reason) => (isClaimReason(reason) ? t(`reasons.${reason}`) : reason);
}
