import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import type { CompareColumn } from "@/hooks/useCompareColumns";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { getColumnName } from "../compareRows";

/** Buys a column's listing or opens its clinic. Four Buttons, with their padding, would not fit a narrow phone. */
export function CompareColumnAction({ column }: { column: CompareColumn }): ReactNode {
    const { t } = useTranslation("discovery");
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    const { item, record } = column;
    const action = item.kind === "listing" ? "buy" : "view";

    function runAction(): void {
        if (item.kind === "clinic") navigation.navigate("ClinicDetail", { clinicId: item.id });
        else requireAccount(() => navigation.navigate("Checkout", { listingId: item.id }));
    }

    return (
        <Touchable
            accessibilityLabel={t(`compare.${action}Named`, { name: getColumnName(column) })}
            disabled={!record}
            onPress={runAction}
            className={clsx(
                "min-h-11 flex-1 items-center justify-center rounded-full",
                record ? "bg-tintSoft" : "bg-fill",
            )}
        >
            <AppText
                variant="subhead"
                weight={600}
                color={record ? "tint" : "labelSecondary"}
                maxFontSizeMultiplier={1.3}
            >
                {t(`compare.${action}`)}
            </AppText>
        </Touchable>
    );
}
