import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import {
    closeDesignRequest,
    createDesignRequest,
    getDesignRequest,
    listDesignRequests,
    listDoctorDesignRequests,
} from "@/services/designRequests";
import type { Schemas } from "@/types/api";
import type { DesignRequest } from "@/types/consultations";
import { consultationKeys } from "./consultationKeys";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

export function useDesignRequests(): PagedQuery<DesignRequest> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: consultationKeys.designRequests,
        fetchPage: (cursor) => listDesignRequests(api, cursor),
    });
}

export function useDoctorDesignRequests(state: DesignRequest["state"]): PagedQuery<DesignRequest> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: consultationKeys.doctorDesignRequests(state),
        fetchPage: (cursor) => listDoctorDesignRequests(api, state, cursor),
    });
}

export function useDesignRequest(requestId: string): UseQueryResult<DesignRequest> {
    const { api } = useServices();
    return useQuery({
        queryKey: consultationKeys.designRequest(requestId),
        queryFn: () => getDesignRequest(api, requestId),
    });
}

/** Submitting the same input again reuses its idempotency key, so a retry after a lost response creates one request. */
export function useCreateDesignRequest(): UseMutationResult<DesignRequest, Error, Schemas["DesignRequestInput"]> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const lastAttempt = useRef<{ inputJson: string; idempotencyKey: string }>(undefined);
    return useMutation({
        mutationFn(input) {
            const inputJson = JSON.stringify(input);
            if (lastAttempt.current?.inputJson !== inputJson)
                lastAttempt.current = { inputJson, idempotencyKey: randomUUID() };
            return createDesignRequest(api, input, lastAttempt.current.idempotencyKey);
        },
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: consultationKeys.all }),
        meta: { showsOwnError: true },
    });
}

export function useCloseDesignRequest(): UseMutationResult<DesignRequest, Error, string> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (requestId) => closeDesignRequest(api, requestId),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: consultationKeys.all }),
    });
}
