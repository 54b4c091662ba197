import { skipToken, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import {
    decideIdentityChange,
    decideProvider,
    getEditableTreatment,
    getReviewProvider,
    getRevocationPreview,
    listEditableTreatments,
    listVerificationQueue,
    saveTreatment,
    searchProviders,
    setClinicCurated,
} from "@/services/reviewCatalog";
import type { Schemas } from "@/types/api";
import type { ProviderReference, ProviderType, ReviewProvider } from "@/types/review";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { REVIEW_QUERY_OPTIONS, useReviewMutation } from "./useReviewMutation";
import { useServices } from "./useServices";

interface ProviderFilter {
    query: string;
    type?: ProviderType;
}

const reviewCatalogKeys = {
    verifications: ["review", "verifications"] as const,
    providers: (filter: ProviderFilter) => ["review", "providers", "list", filter] as const,
    provider: (providerId: string) => ["review", "providers", "detail", providerId] as const,
    revocationPreview: (providerId: string) => ["review", "providers", "revocation", providerId] as const,
    treatments: ["review", "treatments", "list"] as const,
    treatment: (treatmentId: string | undefined) => ["review", "treatments", "detail", treatmentId] as const,
};

export function useVerificationQueue(): PagedQuery<ReviewProvider> {
    const { api } = useServices();
    return usePagedQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewCatalogKeys.verifications,
        fetchPage: (cursor) => listVerificationQueue(api, cursor),
    });
}

export function useProviderSearch(filter: ProviderFilter): PagedQuery<ReviewProvider> {
    const { api } = useServices();
    return usePagedQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewCatalogKeys.providers(filter),
        fetchPage: (cursor, signal) => searchProviders(api, { ...filter, cursor }, signal),
    });
}

export function useReviewProvider(provider: ProviderReference): UseQueryResult<ReviewProvider> {
    const { api } = useServices();
    return useQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewCatalogKeys.provider(provider.id),
        queryFn: () => getReviewProvider(api, provider),
    });
}

export function useRevocationPreview(
    provider: ProviderReference,
    enabled: boolean,
): UseQueryResult<Schemas["WithdrawalPreview"]> {
    const { api } = useServices();
    return useQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewCatalogKeys.revocationPreview(provider.id),
        queryFn: () => getRevocationPreview(api, provider),
        enabled,
    });
}

export function useDecideProvider(provider: ReviewProvider): UseMutationResult<unknown, Error, Schemas["Decision"]> {
    return useReviewMutation((api, decision) => decideProvider(api, provider, decision));
}

/** Decides what `provider` is queued for: an application, or a verified doctor's identity change. */
export function useDecideSubmission(provider: ReviewProvider): UseMutationResult<unknown, Error, Schemas["Decision"]> {
    const sendDecision = provider.verification === "pending" ? decideProvider : decideIdentityChange;
    return useReviewMutation((api, decision) => sendDecision(api, provider, decision));
}

export function useSetClinicCurated(clinicId: string): UseMutationResult<unknown, Error, boolean> {
    return useReviewMutation((api, curated) => setClinicCurated(api, clinicId, curated));
}

export function useEditableTreatments(): PagedQuery<Schemas["EditableTreatment"]> {
    const { api } = useServices();
    return usePagedQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewCatalogKeys.treatments,
        fetchPage: (cursor) => listEditableTreatments(api, cursor),
    });
}

export function useEditableTreatment(treatmentId: string | undefined): UseQueryResult<Schemas["EditableTreatment"]> {
    const { api } = useServices();
    return useQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewCatalogKeys.treatment(treatmentId),
        queryFn: treatmentId ? () => getEditableTreatment(api, treatmentId) : skipToken,
    });
}

export function useSaveTreatment(
    treatmentId: string | undefined,
): UseMutationResult<unknown, Error, Schemas["TreatmentInput"]> {
    return useReviewMutation((api, input) => saveTreatment(api, treatmentId, input));
}
