import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/layout/ListRow";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Clinic } from "@/types/catalog";

export function LicenceRow({
    label,
    provider,
}: {
    label: string;
    provider: Pick<Clinic, "licenceNo" | "verifiedAt">;
}): ReactNode {
    const { t } = useTranslation("catalog");
    const { formatDate } = useDateFormat();
    const lines = [t("licence.number", { number: provider.licenceNo })];
    if (provider.verifiedAt) lines.push(t("licence.checkedOn", { date: formatDate(provider.verifiedAt, "date") }));
    return <ListRow icon="shield-checkmark" iconColor="green" label={label} detail={lines.join("\n")} />;
}
