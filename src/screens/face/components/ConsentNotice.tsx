import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { GroupLabel } from "@/components/text/GroupLabel";

const TERMS = [
    { name: "upload", icon: "cloud-upload", color: "tintFill" },
    { name: "retention", icon: "time", color: "teal" },
    { name: "access", icon: "lock-closed", color: "violet" },
] as const;

export function ConsentNotice(): ReactNode {
    const { t } = useTranslation("face");
    return (
        <>
            <GroupLabel>{t("consent.title")}</GroupLabel>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                {TERMS.map(({ name, icon, color }) => (
                    <ListRow
                        key={name}
                        icon={icon}
                        iconColor={color}
                        label={t(`consent.${name}.title`)}
                        detail={t(`consent.${name}.text`)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
