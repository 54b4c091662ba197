import type { Category } from "@/types/category";

export type DiaryParams = {
    DiaryDetail: { diaryId: string };
    DiaryList: { treatmentId?: string; clinicId?: string; doctorId?: string; category?: Category; isCase?: boolean };
    /**
     * `draftId` resumes a draft. `diaryId` adds an entry to that diary, or with `entryId` edits one, or with
     * `isResubmission` edits its rejected entries. `orderId` starts that order's diary or adds an entry to it.
     */
    DiaryEditor:
        | {
              draftId?: string;
              diaryId?: string;
              entryId?: string;
              isResubmission?: boolean;
              orderId?: string;
              dayNumber?: number;
          }
        | undefined;
    CaseZone: undefined;
    MyDiaries: undefined;
};
