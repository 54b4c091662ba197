import { clsx } from "clsx";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { DayPill } from "@/components/cards/DiaryCardParts";
import { BeforeAfterSlider } from "@/components/photo/BeforeAfterSlider";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { DiaryPhoto } from "./diaryPhotos";

const MIN_ASPECT_RATIO = 1.1;
const MAX_ASPECT_RATIO = 1.5;

function DayThumbnail({
    photo,
    isSelected,
    onPress,
}: {
    photo: DiaryPhoto;
    isSelected: boolean;
    onPress(): void;
}): ReactNode {
    const getDayLabel = useDayLabel();
    return (
        <Touchable role="radio" aria-checked={isSelected} onPress={onPress} className="items-center gap-0.5">
            <View className={clsx("rounded-image border-2 p-0.5", isSelected ? "border-tint" : "border-transparent")}>
                <RemotePhoto
                    photoKey={photo.photoKey}
                    isPrivate={photo.isPrivate}
                    displayWidth={58}
                    className="h-[46px] w-[58px] rounded-xl"
                />
            </View>
            <AppText variant="caption1" weight={isSelected ? 600 : 400} color={isSelected ? "tint" : "labelSecondary"}>
                {getDayLabel(photo.dayNumber)}
            </AppText>
        </Touchable>
    );
}

interface PhotoComparisonProps {
    /** One photo for each entry that has any, in day order. */
    photos: DiaryPhoto[];
    selectedPhoto: DiaryPhoto;
    coverAspectRatio: number | null;
    onSelect(photoKey: string): void;
    onOpenPhoto(photoKey: string): void;
}

/** Compares the first photo with that of the selected day. */
export function PhotoComparison({
    photos,
    selectedPhoto,
    coverAspectRatio,
    onSelect,
    onOpenPhoto,
}: PhotoComparisonProps): ReactNode {
    const { t } = useTranslation("diaries");
    const getDayLabel = useDayLabel();
    const [firstPhoto = selectedPhoto] = photos;
    const aspectRatio = Math.min(Math.max(coverAspectRatio ?? 0, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    const toSliderSide = ({ photoKey, dayNumber }: DiaryPhoto): { photoKey: string; label: string } => ({
        photoKey,
        label: getDayLabel(dayNumber),
    });

    return (
        <View className="gap-3">
            {selectedPhoto === firstPhoto ? (
                <Touchable
                    feedback="fade"
                    accessibilityLabel={t("detail.openPhoto", { day: getDayLabel(firstPhoto.dayNumber) })}
                    onPress={() => onOpenPhoto(firstPhoto.photoKey)}
                >
                    <RemotePhoto
                        photoKey={firstPhoto.photoKey}
                        isPrivate={firstPhoto.isPrivate}
                        displayWidth={400}
                        className="rounded-card"
                        style={{ aspectRatio }}
                    />
                    <DayPill dayNumber={firstPhoto.dayNumber} />
                </Touchable>
            ) : (
                <BeforeAfterSlider
                    before={toSliderSide(firstPhoto)}
                    after={toSliderSide(selectedPhoto)}
                    aspectRatio={aspectRatio}
                    isPrivate={firstPhoto.isPrivate || selectedPhoto.isPrivate}
                />
            )}
            {photos.length > 1 && (
                <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ flexGrow: 1 }}>
                    <View role="radiogroup" aria-label={t("detail.photoDays")} className="grow flex-row justify-center">
                        {photos.map((photo, index) => (
                            <Fragment key={photo.photoKey}>
                                {index > 0 && <View className="mt-[26px] h-0.5 min-w-2 max-w-7 grow bg-separator" />}
                                <DayThumbnail
                                    photo={photo}
                                    isSelected={photo === selectedPhoto}
                                    onPress={() => onSelect(photo.photoKey)}
                                />
                            </Fragment>
                        ))}
                    </View>
                </ScrollView>
            )}
        </View>
    );
}
