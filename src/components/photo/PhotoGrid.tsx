import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useColors } from "@/theme/useColors";
import { PhotoTile, type PhotoTileState } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

const CELL_CLASS_NAME = "w-1/3 p-1";

interface PhotoGridProps {
    tiles: PhotoTileState[];
    maxCount?: number;
    isPrivate?: boolean;
    /** Shows a spinner in the add tile, for the picker's `isPreparing`. */
    isAdding?: boolean;
    /** Tells apart the add tiles of several grids on one screen. */
    addLabel?: string;
    onAdd?: () => void;
    onRemove?: (id: string) => void;
    onRetry?: (id: string) => void;
    /** Offered on tiles that have a `uri`. */
    onCrop?: (id: string) => void;
}

/** Photo tiles in three columns. A tile opens the viewer; each control shows only when its handler is given. */
export function PhotoGrid(props: PhotoGridProps): ReactNode {
    const { tiles, maxCount = tiles.length, isPrivate, isAdding, addLabel, onAdd, onRemove, onRetry, onCrop } = props;
    const { t } = useTranslation("photos");
    const colors = useColors();
    const [viewerIndex, setViewerIndex] = useState<number>();
    return (
        <View className="-m-1 flex-row flex-wrap">
            {tiles.map((tile, index) => (
                <View key={tile.id} className={CELL_CLASS_NAME}>
                    <PhotoTile
                        tile={tile}
                        number={index + 1}
                        isPrivate={isPrivate}
                        onOpen={() => setViewerIndex(index)}
                        onRemove={onRemove && (() => onRemove(tile.id))}
                        onRetry={onRetry && (() => onRetry(tile.id))}
                        onCrop={onCrop && tile.uri ? () => onCrop(tile.id) : undefined}
                    />
                </View>
            ))}
            {onAdd && tiles.length < maxCount && (
                <View className={CELL_CLASS_NAME}>
                    <Touchable
                        accessibilityLabel={addLabel ?? t("grid.add")}
                        disabled={isAdding}
                        onPress={() => onAdd()}
                        className="aspect-square items-center justify-center gap-0.5 rounded-image bg-tintSoft"
                    >
                        {isAdding ? (
                            <ActivityIndicator aria-hidden color={colors.tint} />
                        ) : (
                            <Icon name="camera" size={26} color="tint" />
                        )}
                        <AppText variant="footnote" weight={600} color="tint" maxFontSizeMultiplier={1.2}>
                            {t("grid.add")}
                        </AppText>
                        <AppText variant="caption1" color="labelSecondary" maxFontSizeMultiplier={1.2}>
                            {tiles.length}/{maxCount}
                        </AppText>
                    </Touchable>
                </View>
            )}
            <PhotoViewer
                photos={tiles}
                index={viewerIndex}
                isPrivate={isPrivate}
                onClose={() => setViewerIndex(undefined)}
            />
        </View>
    );
}
