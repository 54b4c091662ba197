import { File, Paths } from "expo-file-system";
import { nativeFiles } from "./nativeFiles";

function createCachedPhoto() {
    const photo = new File(Paths.cache, "picked.jpg");
    photo.write("photo bytes");
    return photo;
}

it("keeps a saved copy after the cached original is deleted", async () => {
    const cachedPhoto = createCachedPhoto();
    const storedPath = await nativeFiles.saveCopy(cachedPhoto.uri, "accounts/user-1/drafts");

    cachedPhoto.delete();

    expect(await new File(nativeFiles.getUri(storedPath)).text()).toBe("photo bytes");
});

it("deletes a directory with its files", async () => {
    const storedPath = await nativeFiles.saveCopy(createCachedPhoto().uri, "accounts/user-1/drafts");

    await nativeFiles.deleteDirectory("accounts/user-1/drafts");

    expect(new File(nativeFiles.getUri(storedPath)).exists).toBe(false);
});
