import { createUser } from "./accounts";
import { createPhoto } from "./photos";

/** Creates an analysis through the API, for `account` or a new user. */
export async function createFaceAnalysis({
    saved = false,
    account,
}: { saved?: boolean; account?: Awaited<ReturnType<typeof createUser>> } = {}) {
    const { user, client } = account ?? (await createUser());
    const photoKey = await createPhoto(user.id);
    const { body: analysis } = await client.post("/face-analyses", { photoKey, consentVersion: 1 });
    if (saved) await client.post(`/face-analyses/${analysis.id}/save`);
    return { analysis, user, client };
}
