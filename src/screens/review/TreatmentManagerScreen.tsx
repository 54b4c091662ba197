import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { useEditableTreatments } from "@/hooks/useReviewCatalog";
import type { ScreenProps } from "@/navigation/types";
import type { Schemas } from "@/types/api";
import { selectText } from "@/utils/bilingualText";
import { joinDetails } from "@/utils/text";
import { CaseRow } from "./components/CaseRow";

export function TreatmentManagerScreen({ navigation }: ScreenProps<"TreatmentManager">): ReactNode {
    const { t } = useTranslation(["review", "common"]);
    const query = useEditableTreatments();
    const addAction = { label: t("treatment.add"), onPress: () => navigation.navigate("TreatmentEditor") };

    function renderTreatment(treatment: Schemas["EditableTreatment"]): ReactElement {
        return (
            <CaseRow
                picture={
                    <RemotePhoto
                        photoKey={treatment.photoKey}
                        displayWidth={44}
                        className="h-11 w-11 rounded-thumbnail"
                    />
                }
                title={selectText(treatment.name, treatment.nameEn)}
                detail={joinDetails(
                    t(`common:categories.${treatment.category}`),
                    t("treatment.recovery", { count: treatment.recoveryDays }),
                )}
                onPress={() => navigation.navigate("TreatmentEditor", { treatmentId: treatment.id })}
            />
        );
    }

    return (
        <Screen title={t("manage.treatments")} headerRight={<IconButton icon="add" variant="filled" {...addAction} />}>
            <PagedList
                query={query}
                layout="grouped"
                skeleton={<ListRowsSkeleton leading="thumbnail" rowCount={8} />}
                renderItem={renderTreatment}
                empty={
                    <EmptyState title={t("treatment.emptyTitle")} text={t("treatment.emptyText")} action={addAction} />
                }
            />
        </Screen>
    );
}
