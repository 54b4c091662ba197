import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/text/AppText";
import { formatYuan } from "@/utils/money";

/** "from ¥4,600", or a note when there is no offer. */
export function StartingPrice({ priceCny }: { priceCny: number | null | undefined }): ReactNode {
    const { t } = useTranslation("catalog");
    return (
        <AppText variant="footnote" color="labelSecondary">
            {typeof priceCny === "number" ? (
                <>
                    {t("price.fromPrefix")}
                    <AppText variant="footnote" weight={600}>
                        {formatYuan(priceCny)}
                    </AppText>
                    {t("price.fromSuffix")}
                </>
            ) : (
                t("price.noOffers")
            )}
        </AppText>
    );
}
