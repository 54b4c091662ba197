import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/feedback/Badge";
import type { Tone } from "@/components/feedback/tones";
import type { ProviderOrder } from "@/types/providers";
import { getBookingStatus, type BookingStatus } from "@/utils/bookingStatus";

const TONES: Record<BookingStatus, Tone> = {
    requested: "warning",
    confirmed: "info",
    refundRequested: "danger",
    redeemed: "success",
};

export function BookingBadge({ booking }: { booking: ProviderOrder }): ReactNode {
    const { t } = useTranslation("clinic");
    const status = getBookingStatus(booking);
    return (
        <Badge
            label={t(`booking.status.${status}`)}
            tone={TONES[status]}
            icon={status === "redeemed" ? "checkmark" : undefined}
        />
    );
}
