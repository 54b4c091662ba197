import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Card } from "@/components/layout/Card";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { useConfirm } from "@/hooks/useConfirm";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useCloseDesignRequest } from "@/hooks/useDesignRequests";
import type { DesignRequest } from "@/types/consultations";
import { CounterpartName } from "./CounterpartName";
import { DesignRequestState, DesignRequestSummary } from "./DesignRequestSummary";
import { useCounterpart } from "./useCounterpart";

function CloseButton({ requestId }: { requestId: string }): ReactNode {
    const { t } = useTranslation("consultations");
    const confirm = useConfirm();
    const closeRequest = useCloseDesignRequest();

    async function handlePress(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("request.closeTitle"),
            message: t("request.closeText"),
            confirmLabel: t("request.close"),
        });
        if (isConfirmed) closeRequest.mutate(requestId);
    }

    const isLoading = closeRequest.isPending && closeRequest.variables === requestId;
    return (
        <Button
            variant="gray"
            size="medium"
            label={t("request.close")}
            isLoading={isLoading}
            onPress={handlePress}
            className="grow"
        />
    );
}

export function DesignRequestCard({ request }: { request: DesignRequest }): ReactNode {
    const { t } = useTranslation("consultations");
    const navigation = useNavigation();
    const { formatDate } = useDateFormat();
    const counterpart = useCounterpart(request);
    const isAuthor = counterpart.isDoctor;
    return (
        <Card className="gap-2.5">
            <View className="flex-row items-center gap-2.5">
                <Avatar name={counterpart.plainName} photoKey={counterpart.photoKey} size={40} />
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                    <View className="max-w-full">
                        <CounterpartName counterpart={counterpart} />
                        <AppText variant="caption1" color="labelSecondary">
                            {formatDate(request.createdAt, "dateTime")}
                        </AppText>
                    </View>
                    <DesignRequestState state={request.state} />
                </View>
            </View>
            <AppText variant="subhead" numberOfLines={4}>
                {request.goals || t("chat.removed")}
            </AppText>
            <DesignRequestSummary request={request} />
            <View className="mt-0.5 flex-row flex-wrap gap-2.5">
                {isAuthor && request.state !== "closed" && <CloseButton requestId={request.id} />}
                <Button
                    variant="tinted"
                    size="medium"
                    label={t(!isAuthor && request.state === "open" ? "request.reply" : "request.openChat")}
                    onPress={() => navigation.navigate("Chat", { conversationId: request.conversationId })}
                    className="grow"
                />
            </View>
        </Card>
    );
}
