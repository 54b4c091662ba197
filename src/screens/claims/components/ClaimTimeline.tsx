import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Schemas } from "@/types/api";

const STEP_LABEL_KEYS = ["states.submitted", "states.reviewing", "detail.decision", "detail.payment"] as const;

/** The states that the claim has reached, followed by the steps still to come. A rejection has none. */
export function ClaimTimeline({ claim: { state, timeline } }: { claim: Schemas["ClaimDetail"] }): ReactNode {
    const { t } = useTranslation("claims");
    const { formatDate } = useDateFormat();
    const labelKeys = state === "rejected" ? STEP_LABEL_KEYS.slice(0, timeline.length) : STEP_LABEL_KEYS;
    return (
        <Card>
            {labelKeys.map((labelKey, index) => {
                const step = timeline[index];
                const isLast = index === labelKeys.length - 1;
                const isRejection = step?.state === "rejected";
                return (
                    <View key={labelKey} accessible className="flex-row gap-3">
                        <View className="items-center">
                            {step ? (
                                <Icon
                                    name={isRejection ? "close-circle" : "checkmark-circle"}
                                    color={isRejection ? "danger" : "tint"}
                                    size={22}
                                />
                            ) : (
                                <Icon name="ellipse-outline" color="gray" size={22} />
                            )}
                            {!isLast && (
                                <View
                                    className={clsx("w-0.5 flex-1", timeline[index + 1] ? "bg-tint" : "bg-separator")}
                                />
                            )}
                        </View>
                        <View
                            className={clsx(
                                "flex-1 flex-row flex-wrap justify-between gap-x-2 pt-px",
                                !isLast && "pb-5",
                            )}
                        >
                            <AppText
                                variant="subhead"
                                weight={step ? 600 : 400}
                                color={step ? "label" : "labelSecondary"}
                            >
                                {t(step ? `states.${step.state}` : labelKey)}
                            </AppText>
                            <AppText variant="footnote" color="labelSecondary" className="pt-px">
                                {step ? formatDate(step.at, "dateTime") : t("detail.upcoming")}
                            </AppText>
                        </View>
                    </View>
                );
            })}
        </Card>
    );
}
