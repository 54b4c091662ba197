import type { ComponentType } from "react";
import type { TextInputProps } from "react-native";

export interface SecureStoreAdapter {
    /** True for the iOS keychain, whose items remain after the app is uninstalled. */
    survivesUninstall: boolean;
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    deleteItem(key: string): Promise<void>;
}

export interface UploadFile {
    uri: string;
    name: string;
    type: string;
}

/** Durable files. Persist the returned stored path and not a URI: iOS moves the app's directory on each update. */
export interface FileAdapter {
    saveCopy(sourceUri: string, directoryPath: string): Promise<string>;
    download(url: string, headers: Record<string, string>, directoryPath: string): Promise<string>;
    getUri(storedPath: string): string;
    deleteFile(storedPath: string): Promise<void>;
    /** Deletes a file that the camera, picker or image manipulator wrote. */
    deleteCacheFile(uri: string): Promise<void>;
    deleteDirectory(directoryPath: string): Promise<void>;
    appendUploadPart(formData: FormData, fieldName: string, file: UploadFile): Promise<void>;
    shareJsonFile(fileName: string, json: string): Promise<void>;
}

export interface ConfirmationOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel: string;
    isDestructive?: boolean;
}

/** An inline input whose dates and times are Beijing time, whatever the phone's time zone. */
export interface DateTimeInputProps {
    mode: "date" | "time" | "datetime";
    label: string;
    value: Date;
    onChange(value: Date): void;
    minimumDate?: Date;
    maximumDate?: Date;
}

/** Fills its parent. `lat` and `lng` are WGS-84. */
export interface PinMapProps {
    lat: number;
    lng: number;
}

/** What only a phone has. The entry point hands an implementation to the app. */
export interface Adapters {
    secureStore: SecureStoreAdapter;
    files: FileAdapter;
    showConfirmation(options: ConfirmationOptions): Promise<boolean>;
    clearImageCache(): Promise<void>;
    /** A text input that makes the bottom sheet around it follow the keyboard. */
    SheetTextInput: ComponentType<TextInputProps>;
    DateTimeInput: ComponentType<DateTimeInputProps>;
    /** Undefined on a phone that cannot show a map. */
    PinMap: ComponentType<PinMapProps> | undefined;
}
