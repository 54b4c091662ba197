import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Image } from "expo-image";
import * as SecureStore from "expo-secure-store";
import { Alert, Platform } from "react-native";
import { NativeDateTimeInput } from "./NativeDateTimeInput";
import { nativeFiles } from "./nativeFiles";
import { isMapAvailable, NativePinMap } from "./NativePinMap";
import type { Adapters, ConfirmationOptions } from "./types";

function showConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
}: ConfirmationOptions): Promise<boolean> {
    return new Promise((resolve) => {
        Alert.alert(
            title,
            message,
            [
                { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
                { text: confirmLabel, style: isDestructive ? "destructive" : "default", onPress: () => resolve(true) },
            ],
            { cancelable: true, onDismiss: () => resolve(false) },
        );
    });
}

export const nativeAdapters: Adapters = {
    secureStore: {
        survivesUninstall: Platform.OS === "ios",
        getItem: (key) => SecureStore.getItemAsync(key),
        setItem: (key, value) =>
            SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
        deleteItem: (key) => SecureStore.deleteItemAsync(key),
    },
    files: nativeFiles,
    showConfirmation,
    async clearImageCache() {
        await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
    SheetTextInput: BottomSheetTextInput,
    DateTimeInput: NativeDateTimeInput,
    PinMap: isMapAvailable() ? NativePinMap : undefined,
};
