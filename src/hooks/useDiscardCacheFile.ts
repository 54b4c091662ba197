import { useCallback } from "react";
import { useServices } from "./useServices";

/** Returns a function that deletes a file from the cache. A failure is ignored, since the system also purges the cache. */
export function useDiscardCacheFile(): (uri: string) => void {
    const { files } = useServices().adapters;
    return useCallback((uri) => void Promise.allSettled([files.deleteCacheFile(uri)]), [files]);
}
