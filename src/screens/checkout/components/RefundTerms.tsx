import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { AppText } from "@/components/text/AppText";
import { GroupLabel } from "@/components/text/GroupLabel";
import { formatYuan } from "@/utils/money";

const TERMS = [
    { name: "unbooked", icon: "flash", iconColor: "green" },
    { name: "early", icon: "time", iconColor: "tintFill" },
    { name: "late", icon: "document-text", iconColor: "gray" },
] as const;

/** With `deposit`, also states that it caps refunds and compensation. */
export function RefundTerms({ deposit }: { deposit?: number }): ReactNode {
    const { t } = useTranslation("orders");
    return (
        <>
            <GroupLabel>{t("terms.title")}</GroupLabel>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                {TERMS.map(({ name, icon, iconColor }) => (
                    <ListRow
                        key={name}
                        icon={icon}
                        iconColor={iconColor}
                        label={t(`terms.${name}.when`)}
                        value={t(`terms.${name}.result`)}
                    />
                ))}
            </ListGroup>
            {deposit !== undefined && (
                <AppText variant="caption1" color="labelSecondary" className="-mt-1 px-3.5">
                    {t("terms.depositCap", { amount: formatYuan(deposit) })}
                </AppText>
            )}
        </>
    );
}
