import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useUser } from "@/hooks/useAccount";
import { recheckConnectivity, useIsOnline } from "@/hooks/useIsOnline";

/** Renders nothing while online. */
export function OfflineNotice({ className }: { className?: string }): ReactNode {
    const { t } = useTranslation();
    const role = useUser()?.role ?? "consumer";
    if (useIsOnline()) return null;
    return (
        <View
            role="alert"
            className={clsx("flex-row items-center gap-2.5 rounded-notice bg-label px-3 py-2.5", className)}
        >
            <Icon name="cloud-offline" color="background" />
            <View className="flex-1">
                <AppText variant="footnote" weight={600} color="background">
                    {t("offline.title")}
                </AppText>
                <AppText variant="caption1" color="background">
                    {t(role === "consumer" ? "offline.text" : "offline.staffText")}
                </AppText>
            </View>
            <Button variant="gray" size="small" label={t("actions.retry")} onPress={recheckConnectivity} />
        </View>
    );
}
