import { useCallback } from "react";
import { PixelRatio } from "react-native";
import { useSessionStore } from "@/stores/session";
import { useServices } from "./useServices";

/** Requests are rounded up to few widths, so that screens share cached images. */
const REQUEST_WIDTHS = [160, 320, 640, 1280];

interface PhotoSource {
    uri: string;
    headers?: Record<string, string>;
}

/** Returns a function that builds the image source of a photo shown `width` points wide, or at full size without one. */
export function usePhotoSource(): (photoKey: string, options?: { width?: number; isPrivate?: boolean }) => PhotoSource {
    const { apiUrl } = useServices();
    const token = useSessionStore((state) => state.session?.token);
    return useCallback(
        (photoKey, { width, isPrivate } = {}) => {
            const requestWidth =
                width && REQUEST_WIDTHS.find((candidate) => candidate >= width * Math.min(PixelRatio.get(), 2.5));
            return {
                uri: `${apiUrl}/media/${photoKey}${requestWidth ? `?width=${requestWidth}` : ""}`,
                headers: isPrivate && token ? { Authorization: `Bearer ${token}` } : undefined,
            };
        },
        [apiUrl, token],
    );
}
