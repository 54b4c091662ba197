import type { EditableArticle } from "@/modules/articles/schemas";

export type DemoArticle = Omit<EditableArticle, "id" | "photoKey" | "published"> & { artworkName: string };
