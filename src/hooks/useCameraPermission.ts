import { useCameraPermissions, type PermissionResponse } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

/** The camera permission, which is read again on each return to the foreground, such as from Settings. */
export function useCameraPermission(): [permission: PermissionResponse | null, requestPermission: () => unknown] {
    const [permission, requestPermission, readPermission] = useCameraPermissions();
    useEffect(() => {
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "active") void readPermission();
        });
        return () => subscription.remove();
    }, [readPermission]);
    return [permission, requestPermission];
}
