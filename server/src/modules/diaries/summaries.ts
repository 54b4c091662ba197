import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { selectText, type Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { clinics, treatments } from "@/modules/catalog/tables";
import { isClinicVisible } from "@/modules/catalog/visibility";
import type { DiarySummary } from "./schemas";
import { diaries } from "./tables";
import { isDiaryCase } from "./visibility";

/** Requires `users` and `treatments` to be joined, and `clinics` to be left-joined. */
export const diarySummaryColumns = {
    id: diaries.id,
    authorId: diaries.authorId,
    authorNickname: users.nickname,
    authorAvatarKey: users.avatarKey,
    treatmentId: diaries.treatmentId,
    treatmentName: treatments.name,
    treatmentNameEn: treatments.nameEn,
    treatmentCategory: treatments.category,
    treatmentPhotoKey: treatments.photoKey,
    clinicId: diaries.clinicId,
    clinicName: clinics.name,
    clinicNameEn: clinics.nameEn,
    isClinicListed: isClinicVisible,
    doctorId: diaries.doctorId,
    verified: diaries.verified,
    isCase: isDiaryCase,
    status: diaries.status,
    title: diaries.title,
    entryCount: diaries.entryCount,
    lastDayNumber: diaries.lastDayNumber,
    coverPhotoKey: diaries.coverPhotoKey,
    coverDayNumber: diaries.coverDayNumber,
    coverAspectRatio: diaries.coverAspectRatio,
    beforePhotoKey: diaries.beforePhotoKey,
    likeCount: diaries.likeCount,
    commentCount: diaries.commentCount,
    publishedAt: diaries.publishedAt,
    createdAt: diaries.createdAt,
};

/** Starts a query for `toDiarySummary`. A public caller adds `isDiaryPublished` and `isNotBlockedBy`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the builder type.
export function selectDiarySummaries(database: Database) {
    return database
        .select(diarySummaryColumns)
        .from(diaries)
        .innerJoin(users, eq(users.id, diaries.authorId))
        .innerJoin(treatments, eq(treatments.id, diaries.treatmentId))
        .leftJoin(clinics, eq(clinics.id, diaries.clinicId));
}

export type DiarySummaryRow = Awaited<ReturnType<typeof selectDiarySummaries>>[number];

export function toDiarySummary(row: DiarySummaryRow, locale: Locale): DiarySummary {
    const clinicName = selectText(locale, row.clinicName ?? "", row.clinicNameEn);
    return {
        id: row.id,
        authorId: row.authorId,
        author: { id: row.authorId, nickname: row.authorNickname, avatarKey: row.authorAvatarKey },
        treatmentId: row.treatmentId,
        treatment: {
            id: row.treatmentId,
            name: selectText(locale, row.treatmentName, row.treatmentNameEn),
            category: row.treatmentCategory,
            photoKey: row.treatmentPhotoKey,
        },
        clinicId: row.clinicId,
        clinic: row.clinicId === null ? null : { id: row.clinicId, name: clinicName, isListed: row.isClinicListed },
        doctorId: row.doctorId,
        verified: row.verified,
        isCase: row.isCase,
        status: row.status,
        title: row.title,
        entryCount: row.entryCount,
        lastDayNumber: row.lastDayNumber,
        coverPhotoKey: row.coverPhotoKey,
        coverDayNumber: row.coverDayNumber,
        coverAspectRatio: row.coverAspectRatio,
        beforePhotoKey: row.beforePhotoKey,
        likeCount: row.likeCount,
        commentCount: row.commentCount,
        publishedAt: row.publishedAt?.toISOString() ?? null,
        createdAt: row.createdAt.toISOString(),
    };
}
