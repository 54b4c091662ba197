import path from "node:path";
import { v7 as createUuidV7 } from "uuid";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { storeArtwork } from "@/modules/media/artwork";
import { deletePhotos } from "@/modules/media/attachments";
import { indexTreatments } from "../search-index";
import { cities, treatments } from "../tables";
import { BODY_AND_OTHER_TREATMENTS } from "./body-and-other-treatments";
import { REFERENCE_CITIES } from "./cities";
import { EYE_AND_NOSE_TREATMENTS } from "./eye-and-nose-treatments";
import { INJECTABLE_TREATMENTS } from "./injectable-treatments";
import type { ReferenceTreatment } from "./reference-treatment";
import { SKIN_TREATMENTS } from "./skin-treatments";

type LoadDependencies = Pick<Dependencies, "database" | "photoStore" | "clock">;

const ASSETS_DIRECTORY = "assets";

export const REFERENCE_TREATMENTS: ReferenceTreatment[] = [
    ...EYE_AND_NOSE_TREATMENTS,
    ...SKIN_TREATMENTS,
    ...INJECTABLE_TREATMENTS,
    ...BODY_AND_OTHER_TREATMENTS,
];

async function insertTreatment(
    dependencies: LoadDependencies,
    { artwork, ...values }: ReferenceTreatment,
): Promise<void> {
    const id = createUuidV7();
    const photoKey = await storeArtwork(dependencies, path.join(ASSETS_DIRECTORY, `${artwork}.webp`), {
        owner: { type: "treatment", id },
        access: { isPublic: true },
    });
    await runTransaction(dependencies.database, async (transaction) => {
        const { rowCount } = await transaction
            .insert(treatments)
            .values({ ...values, id, photoKey })
            .onConflictDoNothing({ target: treatments.slug });
        // A row count of 0 means that a concurrent run inserted this slug first, with its own photo.
        if (rowCount === 0) await deletePhotos(transaction, [photoKey]);
        else await indexTreatments(transaction, [id]);
    });
}

/** Inserts the cities and treatments that are missing. Existing rows are never updated, because reviewers edit them. */
export async function loadReferenceData(dependencies: LoadDependencies): Promise<void> {
    const { database } = dependencies;
    await database.insert(cities).values(REFERENCE_CITIES).onConflictDoNothing();

    const existingRows = await database.select({ slug: treatments.slug }).from(treatments);
    const existingSlugs = new Set(existingRows.map(({ slug }) => slug));
    for (const treatment of REFERENCE_TREATMENTS) {
        if (!existingSlugs.has(treatment.slug)) await insertTreatment(dependencies, treatment);
    }
}
