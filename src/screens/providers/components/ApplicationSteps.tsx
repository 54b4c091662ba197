import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/icon/Icon";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Avatar } from "@/components/photo/Avatar";
import { GroupLabel } from "@/components/text/GroupLabel";

const STEPS = ["apply", "review", "start"] as const;
const MARKER_SIZE = 30;

export function ApplicationSteps({ completedCount }: { completedCount: number }): ReactNode {
    const { t } = useTranslation("providers");
    return (
        <>
            <GroupLabel>{t("join.stepsTitle")}</GroupLabel>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                {STEPS.map((step, index) => (
                    <ListRow
                        key={step}
                        leading={
                            index < completedCount ? (
                                <Icon name="checkmark-circle" color="green" size={MARKER_SIZE} />
                            ) : (
                                <Avatar name={String(index + 1)} size={MARKER_SIZE} />
                            )
                        }
                        label={t(`join.steps.${step}.title`)}
                        detail={t(`join.steps.${step}.text`)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
