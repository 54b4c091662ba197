import { TextInput, View } from "react-native";
import type { DateTimeInputProps } from "@/adapters/types";

function TestDateTimeInput({ label, value, onChange }: DateTimeInputProps) {
    return (
        <TextInput
            accessibilityLabel={label}
            value={value.toISOString()}
            onChangeText={(text) => onChange(new Date(text))}
        />
    );
}

/** In-memory adapters. `storedFiles` maps each stored path to the URI that it was copied from. */
export function createTestAdapters() {
    const secureItems = new Map<string, string>();
    const storedFiles = new Map<string, string>();
    let fileCount = 0;

    async function saveCopy(sourceUri: string, directoryPath: string) {
        const storedPath = `${directoryPath}/${++fileCount}.jpg`;
        storedFiles.set(storedPath, sourceUri);
        return storedPath;
    }

    return {
        secureItems,
        storedFiles,
        secureStore: {
            survivesUninstall: false,
            getItem: async (key: string) => secureItems.get(key) ?? null,
            setItem: async (key: string, value: string) => void secureItems.set(key, value),
            deleteItem: async (key: string) => void secureItems.delete(key),
        },
        files: {
            saveCopy,
            download: (url: string, _headers: object, directoryPath: string) => saveCopy(url, directoryPath),
            getUri: (storedPath: string) => `file:///documents/${storedPath}`,
            deleteFile: async (storedPath: string) => void storedFiles.delete(storedPath),
            deleteCacheFile: jest.fn(),
            async deleteDirectory(directoryPath: string) {
                for (const storedPath of storedFiles.keys()) {
                    if (storedPath.startsWith(directoryPath)) storedFiles.delete(storedPath);
                }
            },
            appendUploadPart: jest.fn(async (formData: FormData, fieldName: string, { uri }: { uri: string }) =>
                formData.append(fieldName, uri),
            ),
            shareJsonFile: jest.fn(),
        },
        showConfirmation: jest.fn(async () => true),
        clearImageCache: jest.fn(),
        SheetTextInput: TextInput,
        DateTimeInput: TestDateTimeInput,
        PinMap: () => <View testID="map" />,
    };
}
