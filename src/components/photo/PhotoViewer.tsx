import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/text/AppText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { PhotoReference } from "@/utils/localPhoto";
import { clamp } from "@/utils/photoGeometry";
import { PhotoModal } from "./PhotoModal";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface ViewerPhoto extends PhotoReference {
    caption?: string;
}

interface PhotoViewerProps {
    photos: ViewerPhoto[];
    /** The photo to open at. Undefined closes the viewer. */
    index: number | undefined;
    isPrivate?: boolean;
    onClose(): void;
}

function OpenPhotoViewer({
    photos,
    index: initialIndex,
    isPrivate,
    onClose,
}: PhotoViewerProps & { index: number }): ReactNode {
    const { t } = useTranslation("photos");
    const listRef = useRef<FlatList<ViewerPhoto>>(null);
    const [frame, handleLayout] = useLayoutSize();
    const [currentIndex, setCurrentIndex] = useState(initialIndex);
    const [zoomedIndex, setZoomedIndex] = useState<number>();
    const lastIndex = photos.length - 1;

    function renderPageButton(direction: "previous" | "next"): ReactNode {
        const index = currentIndex + (direction === "next" ? 1 : -1);
        return (
            <IconButton
                icon={direction === "next" ? "chevron-forward" : "chevron-back"}
                label={t(`viewer.${direction}`)}
                variant="scrim"
                disabled={index < 0 || index > lastIndex}
                onPress={() => {
                    setCurrentIndex(index);
                    listRef.current?.scrollToIndex({ index, animated: false });
                }}
            />
        );
    }

    return (
        <PhotoModal
            title={
                lastIndex > 0
                    ? t("viewer.position", { number: currentIndex + 1, total: photos.length })
                    : t("viewer.title")
            }
            onClose={onClose}
        >
            <View className="flex-1" onLayout={handleLayout}>
                {frame.width > 0 && (
                    <FlatList
                        ref={listRef}
                        data={photos}
                        horizontal
                        pagingEnabled
                        scrollEnabled={zoomedIndex !== currentIndex}
                        showsHorizontalScrollIndicator={false}
                        initialScrollIndex={initialIndex}
                        initialNumToRender={1}
                        windowSize={3}
                        keyExtractor={(_photo, index) => String(index)}
                        getItemLayout={(_photos, index) => ({
                            index,
                            length: frame.width,
                            offset: frame.width * index,
                        })}
                        onScroll={({ nativeEvent }) =>
                            setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / frame.width), 0, lastIndex))
                        }
                        renderItem={({ item, index }) => (
                            <ZoomablePhoto
                                photo={item}
                                alt={item.caption ?? t("photoNumber", { number: index + 1 })}
                                frame={frame}
                                isPrivate={isPrivate}
                                isZoomed={zoomedIndex === index}
                                onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : undefined)}
                            />
                        )}
                    />
                )}
            </View>
            <View className="min-h-14 flex-row items-center gap-2 px-3.5 pt-2">
                {lastIndex > 0 && renderPageButton("previous")}
                <AppText variant="subhead" color="onTint" numberOfLines={2} className="flex-1 text-center">
                    {photos[currentIndex]?.caption}
                </AppText>
                {lastIndex > 0 && renderPageButton("next")}
            </View>
        </PhotoModal>
    );
}

/** Full-screen photos with paging, pinch and double-tap zoom. */
export function PhotoViewer({ index, ...props }: PhotoViewerProps): ReactNode {
    return index === undefined ? null : <OpenPhotoViewer {...props} index={index} />;
}
