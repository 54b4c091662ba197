import { v7 as createUuidV7 } from "uuid";
import type { Dependencies } from "@/dependencies";
import { articles } from "@/modules/articles/tables";
import { storeArtwork } from "@/modules/media/artwork";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { getArtworkPath } from "../artwork-files";
import { CARE_ARTICLES } from "./care-articles";
import { DESIGN_ARTICLES } from "./design-articles";

const PUBLICATION_INTERVAL_MS = 5 * DAY_MS;

export async function seedArticles(
    dependencies: Pick<Dependencies, "database" | "photoStore" | "clock">,
): Promise<void> {
    for (const [index, { artworkName, ...texts }] of [...DESIGN_ARTICLES, ...CARE_ARTICLES].entries()) {
        const id = createUuidV7();
        const publishedAt = addMilliseconds(dependencies.clock.now(), -DAY_MS - index * PUBLICATION_INTERVAL_MS);
        const photoKey = await storeArtwork(dependencies, getArtworkPath(artworkName), {
            owner: { type: "article", id },
            access: { isPublic: true },
        });
        await dependencies.database
            .insert(articles)
            .values({ id, ...texts, photoKey, publishedAt, updatedAt: publishedAt });
    }
}
