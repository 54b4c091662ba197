import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/components/feedback/Notice";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import type { ScreenProps } from "@/navigation/types";
import { DiaryCollection } from "./components/DiaryCollection";
import { DiaryFilterBar, isFilterEmpty, type FeedFilter } from "./components/DiaryFilterBar";

export function CaseZoneScreen({ navigation }: ScreenProps<"CaseZone">): ReactNode {
    const { t } = useTranslation("diaries");
    const [filter, setFilter] = useState<FeedFilter>({});

    const header = (
        <View className="gap-2.5 pb-2.5">
            <Notice icon="shield-checkmark" lead={t("cases.lead")} text={t("cases.text")} />
            <ListGroup>
                <ListRow
                    icon="calendar"
                    iconColor="teal"
                    label={t("cases.recoveryByDay")}
                    onPress={() => navigation.navigate("RecoveryByDay", { treatmentId: filter.treatmentId })}
                />
            </ListGroup>
        </View>
    );

    return (
        <Screen title={t("cases.title")}>
            <DiaryFilterBar filter={filter} onChange={setFilter} />
            <DiaryCollection
                filter={{ ...filter, isCase: true }}
                header={header}
                onClearFilter={isFilterEmpty(filter) ? undefined : () => setFilter({})}
            />
        </Screen>
    );
}
