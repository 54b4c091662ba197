import type { ReactNode } from "react";
import { View } from "react-native";
import { PhotoImage } from "@/components/photo/PhotoImage";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { useServices } from "@/hooks/useServices";
import type { DraftValues } from "@/types/diaryDraft";
import { getPhotoReference } from "@/utils/diaryDraft";

const CLASS_NAME = "h-[60px] w-[60px] overflow-hidden rounded-image";

/** The draft's first photo, or else its treatment's. */
export function DraftThumbnail({ values: { entries, subject } }: { values: DraftValues }): ReactNode {
    const { files } = useServices().adapters;
    const [photo] = entries.flatMap(({ photos }) => photos);
    if (!photo) {
        return (
            <RemotePhoto
                photoKey={subject.photoKey}
                placeholderIcon="book-outline"
                displayWidth={60}
                className={CLASS_NAME}
            />
        );
    }
    return (
        <View className={CLASS_NAME}>
            <PhotoImage photo={getPhotoReference(photo, files)} displayWidth={60} />
        </View>
    );
}
