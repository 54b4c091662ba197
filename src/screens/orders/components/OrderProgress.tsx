import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Order } from "@/types/orders";

interface Step {
    name: "ordered" | "paid" | "booked" | "redeemed" | "refund_requested" | "refunded" | "cancelled";
    reachedAt: string | null | undefined;
}

/** Returns the four regular steps, or, for an order that left that path, the steps it reached and its current state. */
function listSteps({ state, timeline, createdAt, paidAt, bookingAt, redeemedAt }: Order): Step[] {
    const bookingEvent = timeline
        .filter(({ type }) => type === "booking_requested" || type === "booking_rescheduled")
        .at(-1);
    const steps: Step[] = [
        { name: "ordered", reachedAt: createdAt },
        { name: "paid", reachedAt: paidAt },
        { name: "booked", reachedAt: bookingAt && bookingEvent?.createdAt },
        { name: "redeemed", reachedAt: redeemedAt },
    ];
    const reachedSteps = steps.filter(({ reachedAt }) => reachedAt);
    if (state === "refund_requested" || state === "refunded" || state === "cancelled") {
        // More labels than the regular steps have would collide on a narrow phone.
        return [...reachedSteps, { name: state, reachedAt: timeline.at(-1)?.createdAt }].slice(-steps.length);
    }
    return state === "redeemed" ? reachedSteps : steps;
}

function Connector({ step }: { step: Step | undefined }): ReactNode {
    return <View className={clsx("h-0.5 flex-1", step && (step.reachedAt ? "bg-tintFill" : "bg-separator"))} />;
}

const STEP_ICONS: Partial<Record<Step["name"], "close" | "ellipsis-horizontal">> = {
    cancelled: "close",
    refund_requested: "ellipsis-horizontal",
};

export function OrderProgress({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const steps = listSteps(order);
    return (
        <View className="flex-row pb-0.5 pt-1">
            {steps.map((step, index) => {
                const { name, reachedAt } = step;
                const nextStep = steps[index + 1];
                const isCurrent = Boolean(reachedAt) && !nextStep?.reachedAt;
                const isCancelled = name === "cancelled";
                const fillClassName = isCancelled ? "bg-gray" : "bg-tintFill";
                return (
                    <View key={name} accessible className="flex-1 items-center">
                        <View className="mb-1 w-full flex-row items-center">
                            <Connector step={index > 0 ? step : undefined} />
                            <View
                                className={clsx(
                                    "h-6 w-6 items-center justify-center rounded-full",
                                    reachedAt ? fillClassName : "border-2 border-gray",
                                )}
                            >
                                {reachedAt && <Icon name={STEP_ICONS[name] ?? "checkmark"} size={15} color="onTint" />}
                            </View>
                            <Connector step={nextStep} />
                        </View>
                        <AppText
                            variant="caption1"
                            weight={isCurrent ? 600 : 500}
                            color={isCurrent && !isCancelled ? "tint" : "label"}
                            maxFontSizeMultiplier={1.2}
                        >
                            {t(`steps.${name}`)}
                        </AppText>
                        <AppText variant="caption2" color="labelSecondary" maxFontSizeMultiplier={1.2}>
                            {reachedAt
                                ? formatDate(reachedAt, "day")
                                : t(name === "redeemed" ? "steps.atVisit" : "steps.notYet")}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}
