import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { AppText } from "@/components/text/AppText";
import { useSetBlocked } from "@/hooks/useBlocks";
import type { Conversation } from "@/types/consultations";

interface ClosedNoticeProps {
    status: Exclude<Conversation["status"], "open">;
    counterpartId: string | null;
}

/** Replaces the composer when no message can be sent. */
export function ClosedNotice({ status, counterpartId }: ClosedNoticeProps): ReactNode {
    const { t } = useTranslation("consultations");
    const setBlocked = useSetBlocked();
    return (
        <View className="min-h-16 flex-row items-center gap-3 px-4 py-2.5">
            <AppText variant="subhead" color="labelSecondary" className="flex-1">
                {t(`chat.closed.${status}`)}
            </AppText>
            {status === "blocked_by_viewer" && counterpartId && (
                <Button
                    variant="tinted"
                    size="medium"
                    label={t("chat.unblock")}
                    isLoading={setBlocked.isPending}
                    onPress={() => setBlocked.mutate({ userId: counterpartId, isBlocked: false })}
                />
            )}
        </View>
    );
}
