import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
    answerBooking,
    getClinicToday,
    getStatement,
    listClinicBookings,
    listStatementOrders,
    listUnconfirmedBookings,
    previewRedemption,
    redeemOrder,
} from "@/services/clinicConsole";
import type { Schemas } from "@/types/api";
import type { BookingAnswer, ProviderOrder } from "@/types/providers";
import { MINUTE_MS } from "@/utils/time";
import { toast } from "@/utils/toast";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const consoleKeys = {
    all: ["clinicConsole"] as const,
    today: ["clinicConsole", "today"] as const,
    unconfirmed: ["clinicConsole", "unconfirmed"] as const,
    bookings: (date: string) => ["clinicConsole", "bookings", date] as const,
    statement: (month: string) => ["clinicConsole", "statement", month] as const,
    statementOrders: (month: string) => ["clinicConsole", "statementOrders", month] as const,
};

export function useRefreshConsole(): () => Promise<void> {
    const queryClient = useQueryClient();
    return () => queryClient.invalidateQueries({ queryKey: consoleKeys.all });
}

// A front desk leaves the console open, and another desk's actions send no notification, so these queries poll.

export function useClinicToday(): UseQueryResult<Schemas["ClinicToday"]> {
    const { api } = useServices();
    return useQuery({ queryKey: consoleKeys.today, queryFn: () => getClinicToday(api), refetchInterval: MINUTE_MS });
}

export function useUnconfirmedBookings(): PagedQuery<ProviderOrder> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: consoleKeys.unconfirmed,
        fetchPage: (cursor) => listUnconfirmedBookings(api, cursor),
        refetchInterval: MINUTE_MS,
    });
}

export function useClinicBookings(date: string): PagedQuery<ProviderOrder> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: consoleKeys.bookings(date),
        fetchPage: (cursor) => listClinicBookings(api, date, cursor),
        refetchInterval: MINUTE_MS,
    });
}

/** A refusal also refreshes the lists, because it usually means that the booking has changed. */
export function useAnswerBooking(): UseMutationResult<ProviderOrder, Error, BookingAnswer> {
    const { api } = useServices();
    const { t } = useTranslation("clinic");
    const refreshConsole = useRefreshConsole();
    return useMutation({
        mutationFn: (answer) => answerBooking(api, answer),
        onSuccess: (_order, { answer }) => void toast.success(t(`booking.answered.${answer}`)),
        onSettled: () => void refreshConsole(),
    });
}

export function usePreviewRedemption(): UseMutationResult<Schemas["Redemption"], Error, string> {
    const { api } = useServices();
    return useMutation({ mutationFn: (code) => previewRedemption(api, code), meta: { showsOwnError: true } });
}

export function useRedeemOrder(): UseMutationResult<ProviderOrder, Error, string> {
    const { api } = useServices();
    const refreshConsole = useRefreshConsole();
    return useMutation({
        mutationFn: (code) => redeemOrder(api, code),
        onSettled: () => void refreshConsole(),
        meta: { showsOwnError: true },
    });
}

export function useStatement(month: string): UseQueryResult<Schemas["ClinicStatement"]> {
    const { api } = useServices();
    return useQuery({ queryKey: consoleKeys.statement(month), queryFn: () => getStatement(api, month) });
}

export function useStatementOrders(month: string): PagedQuery<ProviderOrder> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: consoleKeys.statementOrders(month),
        fetchPage: (cursor) => listStatementOrders(api, month, cursor),
    });
}
