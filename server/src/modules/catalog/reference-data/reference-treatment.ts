import type { treatments } from "../tables";

export type ReferenceTreatment = Omit<typeof treatments.$inferInsert, "id" | "photoKey" | "searchVector"> & {
    slug: string;
    /** Name of a WebP file in the assets directory, without its extension. */
    artwork: string;
};
