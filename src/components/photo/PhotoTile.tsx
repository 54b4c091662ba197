import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import type { PhotoReference } from "@/utils/localPhoto";
import { PhotoImage } from "./PhotoImage";

const TILE_DISPLAY_WIDTH = 120;

export interface PhotoTileState extends PhotoReference {
    id: string;
    status?: "uploading" | "failed";
    /** The fraction uploaded, from 0 to 1. */
    progress?: number;
}

interface PhotoTileProps {
    tile: PhotoTileState;
    /** Position in the grid from 1, for screen readers. */
    number: number;
    isPrivate?: boolean;
    onOpen(): void;
    onRemove?: () => void;
    onRetry?: () => void;
    onCrop?: () => void;
}

function UploadProgress({ label, progress = 0 }: { label: string; progress?: number }): ReactNode {
    const percent = Math.round(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            accessibilityLabel={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="absolute inset-0 items-center justify-center gap-1.5 bg-scrim"
        >
            <AppText variant="footnote" weight={600} color="onTint" maxFontSizeMultiplier={1.3}>
                {percent}%
            </AppText>
            <View className="h-1 w-3/5 overflow-hidden rounded-full bg-gray">
                <View className="h-1 bg-onTint" style={{ width: `${percent}%` }} />
            </View>
        </View>
    );
}

export function PhotoTile({ tile, number, isPrivate, onOpen, onRemove, onRetry, onCrop }: PhotoTileProps): ReactNode {
    const { t } = useTranslation(["photos", "common"]);
    const hasFailed = tile.status === "failed";
    return (
        <View className="aspect-square overflow-hidden rounded-image bg-fillStrong">
            <Touchable
                feedback="fade"
                accessibilityLabel={t(hasFailed ? "grid.retry" : "grid.view", { number })}
                onPress={() => (hasFailed && onRetry ? onRetry() : onOpen())}
                className="flex-1"
            >
                <PhotoImage photo={tile} displayWidth={TILE_DISPLAY_WIDTH} isPrivate={isPrivate} />
                {hasFailed && (
                    <View className="absolute inset-0 items-center justify-center gap-0.5 bg-scrim">
                        <Icon name="refresh" size={24} color="onTint" />
                        <AppText variant="caption1" weight={600} color="onTint" maxFontSizeMultiplier={1.3}>
                            {t("common:actions.retry")}
                        </AppText>
                    </View>
                )}
            </Touchable>
            {tile.status === "uploading" && (
                <UploadProgress label={t("grid.uploading", { number })} progress={tile.progress} />
            )}
            {onRemove && (
                <View className="absolute -right-1 -top-1">
                    <IconButton
                        icon="close"
                        label={t("grid.remove", { number })}
                        variant="scrim"
                        size={26}
                        onPress={onRemove}
                    />
                </View>
            )}
            {onCrop && !tile.status && (
                <View className="absolute -bottom-1 -left-1">
                    <IconButton
                        icon="crop"
                        label={t("grid.crop", { number })}
                        variant="scrim"
                        size={26}
                        onPress={onCrop}
                    />
                </View>
            )}
        </View>
    );
}
