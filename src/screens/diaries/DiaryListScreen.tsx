import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import type { ScreenProps } from "@/navigation/types";
import { DiaryCollection } from "./components/DiaryCollection";

/** All diaries or cases of one treatment, clinic, doctor or category. */
export function DiaryListScreen({ route: { params = {} } }: ScreenProps<"DiaryList">): ReactNode {
    const { t } = useTranslation("diaries");
    return (
        <Screen title={t(params.isCase ? "cases.listTitle" : "feed.title")}>
            <DiaryCollection filter={params} />
        </Screen>
    );
}
