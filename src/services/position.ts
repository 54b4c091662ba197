import * as Location from "expo-location";
import type { Coordinates } from "@/utils/distance";

// The position is never sent to the server or written to storage.

export const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

export type PositionResult = { status: "located"; position: Coordinates } | { status: "denied" | "unavailable" };

async function readPosition(): Promise<PositionResult> {
    const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
            mayShowUserSettingsDialog: false,
        }));
    return { status: "located", position: { lat: coords.latitude, lng: coords.longitude } };
}

/** Never rejects. expo-location has no timeout of its own, and without Google services a position may never arrive. */
export async function getPosition({ canPrompt }: { canPrompt: boolean }): Promise<PositionResult> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
        const permission = await (canPrompt
            ? Location.requestForegroundPermissionsAsync()
            : Location.getForegroundPermissionsAsync());
        if (!permission.granted) return { status: "denied" };
        const timeout = new Promise<PositionResult>((resolve) => {
            timer = setTimeout(() => resolve({ status: "unavailable" }), POSITION_TIMEOUT_MS);
        });
        return await Promise.race([readPosition(), timeout]);
    } catch {
        return { status: "unavailable" };
    } finally {
        clearTimeout(timer);
    }
}
