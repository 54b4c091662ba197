import { launchImageLibraryAsync } from "expo-image-picker";

export function buildPickerResult(...fileNames: string[]) {
    const assets = fileNames.map((fileName) => ({
        uri: `file:///cache/${fileName}`,
        fileName,
        width: 3000,
        height: 4000,
    }));
    return { canceled: false as const, assets };
}

/** Makes the next opening of the photo library return these files. */
export function mockLibraryPick(...fileNames: string[]) {
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(buildPickerResult(...fileNames));
}
