import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { TextField } from "@/components/input/TextField";
import { SheetTextInput } from "@/components/layout/Sheet";
import { useAnswerBooking } from "@/hooks/useClinicConsole";
import type { BookingAnswer, ProviderOrder } from "@/types/providers";
import { getBookingStatus } from "@/utils/bookingStatus";

const MAX_REASON_LENGTH = 200;

/** The answers that a booking allows. Declining and releasing take a second step, which states the consequence. */
export function BookingActions({ booking, onAnswered }: { booking: ProviderOrder; onAnswered(): void }): ReactNode {
    const { t } = useTranslation("clinic");
    const answerBooking = useAnswerBooking();
    const [isEnding, setIsEnding] = useState(false);
    const [reason, setReason] = useState("");
    const status = getBookingStatus(booking);
    const { id: orderId, bookingAt } = booking;
    if (!bookingAt || status === "redeemed") return null;

    const endingAnswer = status === "requested" ? "decline" : "release";
    const sendAnswer = (answer: Pick<BookingAnswer, "answer" | "reason">): void =>
        answerBooking.mutate({ orderId, bookingAt, ...answer }, { onSuccess: onAnswered });

    if (isEnding) {
        return (
            <>
                <Notice
                    tone="warning"
                    text={t(status === "refundRequested" ? "booking.endRefunds" : "booking.endKeepsOrder")}
                />
                <TextField
                    label={t("booking.reason")}
                    placeholder={t("booking.reasonPlaceholder")}
                    value={reason}
                    onChangeText={setReason}
                    maxLength={MAX_REASON_LENGTH}
                    InputComponent={SheetTextInput}
                />
                <View className="flex-row gap-2.5">
                    <Button variant="gray" label={t("booking.keep")} onPress={() => setIsEnding(false)} />
                    <Button
                        variant="destructive"
                        label={t(`booking.submit.${endingAnswer}`)}
                        isLoading={answerBooking.isPending}
                        onPress={() => sendAnswer({ answer: endingAnswer, reason })}
                        className="flex-1"
                    />
                </View>
            </>
        );
    }
    return (
        <>
            {status === "refundRequested" && <Notice tone="warning" text={t("booking.refundRequested")} />}
            <View className="flex-row gap-2.5">
                <Button
                    variant="gray"
                    label={t(`booking.${endingAnswer}`)}
                    onPress={() => setIsEnding(true)}
                    className="flex-1"
                />
                {status === "requested" && (
                    <Button
                        label={t("booking.confirm")}
                        isLoading={answerBooking.isPending}
                        onPress={() => sendAnswer({ answer: "confirm" })}
                        className="flex-1"
                    />
                )}
            </View>
        </>
    );
}
