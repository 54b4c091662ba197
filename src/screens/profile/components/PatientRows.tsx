import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { useDrafts } from "@/hooks/useDiaryDrafts";
import { useSavedAnalyses } from "@/hooks/useFaceAnalyses";

export function PatientRows(): ReactNode {
    const { t } = useTranslation("profile");
    const navigation = useNavigation();
    const draftCount = useDrafts().data?.length;
    const analysisCount = useSavedAnalyses().data?.length;
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            <ListRow
                icon="book"
                iconColor="coral"
                label={t("rows.myDiaries")}
                value={draftCount ? t("draftCount", { count: draftCount }) : undefined}
                onPress={() => navigation.navigate("MyDiaries")}
            />
            <ListRow
                icon="scan"
                label={t("rows.savedAnalyses")}
                value={analysisCount ? String(analysisCount) : undefined}
                onPress={() => navigation.navigate("SavedAnalyses")}
            />
            <ListRow
                icon="heart"
                iconColor="teal"
                label={t("rows.favourites")}
                onPress={() => navigation.navigate("Favourites")}
            />
            <ListRow
                icon="shield-checkmark"
                iconColor="green"
                label={t("rows.claims")}
                onPress={() => navigation.navigate("ClaimList")}
            />
        </ListGroup>
    );
}
