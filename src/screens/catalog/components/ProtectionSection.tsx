import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { SectionHeader } from "@/components/text/SectionHeader";

export function ProtectionSection({ isInsured }: { isInsured: boolean }): ReactNode {
    const { t } = useTranslation("catalog", { keyPrefix: "protection" });
    return (
        <>
            <SectionHeader title={t("title")} />
            <ListGroup separatorInset={ICON_ROW_INSET}>
                <ListRow icon="flash" label={t("refund")} detail={t("refundText")} />
                {isInsured ? (
                    <ListRow
                        icon="shield-checkmark"
                        iconColor="green"
                        label={t("insurance")}
                        detail={t("insuranceText")}
                    />
                ) : (
                    <ListRow
                        icon="shield-outline"
                        iconColor="gray"
                        label={t("noInsurance")}
                        detail={t("noInsuranceText")}
                    />
                )}
                <ListRow icon="umbrella" iconColor="coral" label={t("compensation")} detail={t("compensationText")} />
            </ListGroup>
        </>
    );
}
