import type { ReactNode } from "react";
import { RemotePhoto } from "@/components/photo/RemotePhoto";

export function TreatmentThumbnail({ photoKey }: { photoKey: string | null }): ReactNode {
    return <RemotePhoto photoKey={photoKey} displayWidth={44} className="h-11 w-11 rounded-thumbnail" />;
}
