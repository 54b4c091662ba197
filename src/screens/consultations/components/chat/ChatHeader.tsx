import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BackButton } from "@/components/button/BackButton";
import { IconButton } from "@/components/button/IconButton";
import { Touchable } from "@/components/button/Touchable";
import { Notice } from "@/components/feedback/Notice";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import type { Conversation } from "@/types/consultations";
import { CounterpartName } from "../CounterpartName";
import { useCounterpart } from "../useCounterpart";

const IDENTITY_CLASS_NAME = "min-h-11 flex-1 flex-row items-center gap-2.5";

export function ChatHeader({
    conversation,
    onOpenOptions,
}: {
    conversation: Conversation;
    onOpenOptions(): void;
}): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const navigation = useNavigation();
    const counterpart = useCounterpart(conversation);
    const identity = (
        <>
            <Avatar name={counterpart.plainName} photoKey={counterpart.photoKey} size={40} />
            <View className="flex-1">
                <CounterpartName counterpart={counterpart} />
                {counterpart.detail ? (
                    <AppText variant="caption1" color="labelSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                        {counterpart.detail}
                    </AppText>
                ) : null}
            </View>
        </>
    );
    return (
        <View className="gap-2 pb-2">
            <View className="flex-row items-center gap-2 px-3.5">
                <BackButton variant="gray" />
                {counterpart.isVerifiedDoctor ? (
                    <Touchable
                        feedback="fade"
                        accessibilityHint={t("chat.viewDoctor")}
                        onPress={() => navigation.navigate("DoctorDetail", { doctorId: conversation.doctorId })}
                        className={IDENTITY_CLASS_NAME}
                    >
                        {identity}
                    </Touchable>
                ) : (
                    <View className={IDENTITY_CLASS_NAME}>{identity}</View>
                )}
                <IconButton
                    icon="ellipsis-horizontal"
                    variant="gray"
                    label={t("chat.options")}
                    onPress={onOpenOptions}
                />
            </View>
            <Notice tone="warning" isCompact lead={t("common:risk.lead")} text={t("chat.riskText")} className="mx-4" />
        </View>
    );
}
