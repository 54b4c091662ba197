import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { TextField } from "@/components/input/TextField";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { SheetTextInput } from "@/components/layout/Sheet";
import { BookingBadge } from "@/components/provider/BookingBadge";
import { useAnswerBooking } from "@/hooks/useClinicConsole";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { BookingAnswer, ProviderOrder } from "@/types/providers";
import { getBookingStatus } from "@/utils/bookingStatus";
import { OrderDetails } from "./OrderDetails";

const MAX_REASON_LENGTH = 200;

/** A booking and the answers that it allows. Declining and releasing take a second step, which states the consequence. */
export function BookingDetails({ booking, onAnswered }: { booking: ProviderOrder; onAnswered(): void }): ReactNode {
    const { t } = useTranslation("clinic");
    const { formatDate } = useDateFormat();
    const answerBooking = useAnswerBooking();
    const [isEnding, setIsEnding] = useState(false);
    const [reason, setReason] = useState("");
    const status = getBookingStatus(booking);
    const { id: orderId, bookingAt } = booking;
    const details = (
        <OrderDetails order={booking}>
            <KeyValueRow label={t("order.status")} trailing={<BookingBadge booking={booking} />} />
        </OrderDetails>
    );
    if (!bookingAt || status === "redeemed") return details;

    const endingAnswer = status === "requested" ? "decline" : "release";
    const sendAnswer = (answer: Pick<BookingAnswer, "answer" | "reason">): void =>
        answerBooking.mutate({ orderId, bookingAt, ...answer }, { onSuccess: onAnswered });

    if (isEnding) {
        return (
            <>
                <ListGroup>
                    <ListRow
                        icon="calendar"
                        label={booking.buyerNickname ?? t("deletedBuyer")}
                        detail={formatDate(bookingAt, "dateTime")}
                    />
                </ListGroup>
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
            {details}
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
