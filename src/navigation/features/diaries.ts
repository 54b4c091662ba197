import { useDraftQueue } from "@/hooks/useDraftQueue";
import { CaseZoneScreen } from "@/screens/diaries/CaseZoneScreen";
import { DiaryDetailScreen } from "@/screens/diaries/DiaryDetailScreen";
import { DiaryEditorScreen } from "@/screens/diaries/DiaryEditorScreen";
import { DiaryListScreen } from "@/screens/diaries/DiaryListScreen";
import { MyDiariesScreen } from "@/screens/diaries/MyDiariesScreen";
import type { Feature } from "../feature";

const parseBoolean = (value: string): boolean => value === "true";

export const diaryFeature: Feature = {
    screens: {
        DiaryDetail: { component: DiaryDetailScreen, path: "diaries/:diaryId" },
        DiaryList: { component: DiaryListScreen, path: "diary-list", parse: { isCase: parseBoolean } },
        CaseZone: { component: CaseZoneScreen, path: "cases" },
        MyDiaries: { component: MyDiariesScreen, path: "my-diaries", requiresAccount: true },
        DiaryEditor: {
            component: DiaryEditorScreen,
            path: "diary-editor",
            parse: { dayNumber: Number, isResubmission: parseBoolean },
            requiresAccount: true,
            isModal: true,
        },
    },
    useBackgroundTask: useDraftQueue,
};
