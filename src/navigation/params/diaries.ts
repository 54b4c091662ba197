import type { Category } from "@/types/category";

export type DiaryParams = {
    DiaryDetail: { diaryId: string };
    DiaryList: { treatmentId?: string; clinicId?: string; doctorId?: string; category?: Category };
    DiaryEditor: { draftId?: string; diaryId?: string; orderId?: string; dayNumber?: number } | undefined;
    CaseZone: undefined;
    MyDiaries: undefined;
};
