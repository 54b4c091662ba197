import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { getLanguage } from "@/locales/i18n";
import { deleteAccount, exportAccount, getProfileSummary, updateAccount } from "@/services/account";
import type { Schemas } from "@/types/api";
import { toast } from "@/utils/toast";
import { useUser } from "./useAccount";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";

const profileKeys = { summary: ["profile", "summary"] as const };

export function useProfileSummary(): UseQueryResult<Schemas["ProfileSummary"]> {
    const { api } = useServices();
    return useQuery({ queryKey: profileKeys.summary, queryFn: () => getProfileSummary(api) });
}

/** Fetches the account's data and opens the system's share sheet with it. */
export function useExportAccount(): UseMutationResult<void, Error, void> {
    const { api, adapters } = useServices();
    return useMutation({
        mutationFn: async () =>
            adapters.files.shareJsonFile("mingyan-data.json", JSON.stringify(await exportAccount(api), null, 2)),
    });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
    const { t } = useTranslation("profile");
    const { api, sessionService } = useServices();
    return useMutation({
        mutationFn: () => deleteAccount(api),
        async onSuccess() {
            await sessionService.clearSession({ keepsDrafts: false });
            toast.success(t("deletion.done"));
        },
    });
}

/** Copies the app's language to the account, which selects the language of SMS messages. */
export function useAccountLocaleSync(): void {
    const { api, sessionService } = useServices();
    const { language } = useTranslation().i18n;
    const isOutdated = useUser()?.locale !== language;
    const isOnline = useIsOnline();
    const { mutate: saveLocale } = useMutation({
        mutationFn: () => updateAccount(api, { locale: getLanguage() }),
        onSuccess: sessionService.updateUser,
        meta: { showsOwnError: true },
    });
    useEffect(() => {
        if (isOutdated && isOnline) saveLocale();
    }, [isOutdated, isOnline, saveLocale]);
}
