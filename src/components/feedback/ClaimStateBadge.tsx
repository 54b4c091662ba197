import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/icon/Icon";
import type { Schemas } from "@/types/api";
import { Badge } from "./Badge";
import type { Tone } from "./tones";

type ClaimState = Schemas["Claim"]["state"];

export const CLAIM_STATE_STYLES: Record<ClaimState, { tone: Tone; icon: IconName }> = {
    submitted: { tone: "info", icon: "paper-plane" },
    reviewing: { tone: "warning", icon: "time" },
    approved: { tone: "success", icon: "shield-checkmark" },
    rejected: { tone: "danger", icon: "close-circle" },
    paid: { tone: "success", icon: "checkmark-circle" },
};

export function ClaimStateBadge({ state }: { state: ClaimState }): ReactNode {
    const { t } = useTranslation("claims");
    return <Badge label={t(`states.${state}`)} {...CLAIM_STATE_STYLES[state]} />;
}
