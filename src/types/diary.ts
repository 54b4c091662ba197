import type { Paths, Schemas } from "./api";

export type DiarySummary = Schemas["DiarySummary"];

export type Diary = Schemas["Diary"];

export type DiaryEntry = Schemas["DiaryEntry"];

export type DiaryFilter = Omit<NonNullable<Paths["/diaries"]["get"]["parameters"]["query"]>, "cursor">;
