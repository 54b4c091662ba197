import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/text/AppText";
import type { ClinicOverview } from "@/types/catalog";
import { isMatchRateLow } from "@/utils/matchRate";

/** Warns beside a price that the clinic often charged another one. Renders nothing otherwise. */
export function LowPriceMatchNote({ rate }: { rate: ClinicOverview["priceMatchRate"] }): ReactNode {
    const { t } = useTranslation("catalog");
    if (!rate || !isMatchRateLow(rate)) return null;
    return (
        <AppText variant="caption1" weight={500} color="warning">
            {t("offers.lowPriceMatch", rate)}
        </AppText>
    );
}
