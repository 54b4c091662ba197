import type { ReactNode } from "react";
import { PhotoGrid } from "./PhotoGrid";

/** Read-only tiles that open the viewer. Renders nothing without photos. */
export function PhotoGallery({ photoKeys, isPrivate }: { photoKeys: string[]; isPrivate?: boolean }): ReactNode {
    if (photoKeys.length === 0) return null;
    return <PhotoGrid tiles={photoKeys.map((photoKey) => ({ id: photoKey, photoKey }))} isPrivate={isPrivate} />;
}
