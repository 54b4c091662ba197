import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import type { Api } from "@/services/api";
import {
    getApplications,
    getOwnClinic,
    getOwnDoctor,
    submitClinicApplication,
    submitDoctorApplication,
    submitIdentityChange,
    updateOwnClinic,
    updateOwnDoctor,
} from "@/services/providers";
import type { Schemas } from "@/types/api";
import type { OwnClinic, OwnDoctor } from "@/types/providers";
import { useServices } from "./useServices";

const providerKeys = {
    applications: ["providers", "applications"] as const,
    clinic: ["providers", "ownClinic"] as const,
    doctor: ["providers", "ownDoctor"] as const,
};

/** A provider's details also appear on public screens, so a change invalidates every query. */
function useProviderMutation<Input, Result>(
    sendRequest: (api: Api, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (input) => sendRequest(api, input),
        onSuccess: () => void queryClient.invalidateQueries(),
    });
}

export function useApplications(): UseQueryResult<Schemas["Applications"]> {
    const { api } = useServices();
    return useQuery({ queryKey: providerKeys.applications, queryFn: () => getApplications(api), staleTime: 0 });
}

export function useOwnClinic(): UseQueryResult<OwnClinic> {
    const { api } = useServices();
    return useQuery({ queryKey: providerKeys.clinic, queryFn: () => getOwnClinic(api), staleTime: 0 });
}

export function useOwnDoctor(): UseQueryResult<OwnDoctor> {
    const { api } = useServices();
    return useQuery({ queryKey: providerKeys.doctor, queryFn: () => getOwnDoctor(api), staleTime: 0 });
}

export function useSubmitClinicApplication(): UseMutationResult<OwnClinic, Error, Schemas["ClinicApplication"]> {
    return useProviderMutation(submitClinicApplication);
}

export function useSubmitDoctorApplication(): UseMutationResult<OwnDoctor, Error, Schemas["DoctorApplication"]> {
    return useProviderMutation(submitDoctorApplication);
}

export function useUpdateOwnClinic(): UseMutationResult<OwnClinic, Error, Schemas["ClinicChanges"]> {
    return useProviderMutation(updateOwnClinic);
}

export function useUpdateOwnDoctor(): UseMutationResult<OwnDoctor, Error, Schemas["DoctorChanges"]> {
    return useProviderMutation(updateOwnDoctor);
}

export function useSubmitIdentityChange(): UseMutationResult<OwnDoctor, Error, Schemas["DoctorIdentity"]> {
    return useProviderMutation(submitIdentityChange);
}
