import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/feedback/Badge";
import type { Tone } from "@/components/feedback/tones";
import type { ReviewProvider } from "@/types/review";
import { getProviderStatus, type ProviderStatus } from "@/utils/providerStatus";

const STATUS_TONES: Record<ProviderStatus, Tone> = {
    pending: "warning",
    verified: "info",
    rejected: "neutral",
    revoked: "danger",
};

export function ProviderStatusBadge({ provider }: { provider: ReviewProvider }): ReactNode {
    const { t } = useTranslation("review");
    const status = getProviderStatus(provider);
    return <Badge label={t(`provider.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
