import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { createReport } from "@/services/reports";
import type { Schemas } from "@/types/api";
import { useServices } from "./useServices";

export function useCreateReport(): UseMutationResult<void, Error, Schemas["ReportInput"]> {
    const { api } = useServices();
    return useMutation({ mutationFn: (input) => createReport(api, input) });
}
