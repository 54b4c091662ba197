import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { AppText } from "@/components/text/AppText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useZoom } from "@/hooks/useZoom";
import { cropPhoto, type LocalPhoto } from "@/utils/localPhoto";
import { getContainedSize, getCoveringSize, getCropRectangle, type Rectangle, type Size } from "@/utils/photoGeometry";
import { PhotoImage } from "./PhotoImage";
import { PhotoModal } from "./PhotoModal";

const SHAPE_ASPECT_RATIOS = { original: undefined, square: 1, wide: 4 / 3, strip: 5 / 2 };
const ZOOM_STEP = 1.3;

type Shape = keyof typeof SHAPE_ASPECT_RATIOS;

interface CropFrameHandle {
    getRectangle(): Rectangle;
    zoomBy(factor: number): void;
}

interface PhotoCropperProps {
    /** Undefined closes the cropper. */
    photo: LocalPhoto | undefined;
    /** Fixes the shape, such as "square" for an avatar. */
    shape?: Shape;
    onCrop(photo: LocalPhoto): void;
    /** Called on cancellation, and after `onCrop`. */
    onClose(): void;
}

function CropFrame({ photo, frame, ref }: { photo: LocalPhoto; frame: Size; ref: Ref<CropFrameHandle> }): ReactNode {
    const content = getCoveringSize(photo.width / photo.height, frame);
    const { gesture, contentStyle, getTransform, zoomBy } = useZoom({ content, frame });
    useImperativeHandle(ref, () => ({ getRectangle: () => getCropRectangle(photo, frame, getTransform()), zoomBy }));
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} className="items-center justify-center overflow-hidden" style={frame}>
                <Animated.View style={[content, contentStyle]}>
                    <PhotoImage photo={photo} allowDownscaling={false} />
                </Animated.View>
                <View className="absolute inset-y-0 w-1/3 border-x border-onTint opacity-50" />
                <View className="absolute inset-x-0 h-1/3 border-y border-onTint opacity-50" />
                <View className="absolute inset-0 border-2 border-onTint" />
            </View>
        </GestureDetector>
    );
}

function OpenPhotoCropper({
    photo,
    shape: fixedShape,
    onCrop,
    onClose,
}: PhotoCropperProps & { photo: LocalPhoto }): ReactNode {
    const { t } = useTranslation(["photos", "common"]);
    const frameRef = useRef<CropFrameHandle>(null);
    const [availableSize, handleLayout] = useLayoutSize();
    const [shape, setShape] = useState<Shape>(fixedShape ?? "original");
    const [status, setStatus] = useState<"editing" | "saving" | "failed">("editing");
    const frame = getContainedSize(SHAPE_ASPECT_RATIOS[shape] ?? photo.width / photo.height, availableSize);
    const shapeOptions = (Object.keys(SHAPE_ASPECT_RATIOS) as Shape[]).map((value) => ({
        value,
        label: t(`cropper.shapes.${value}`),
    }));

    async function saveCrop(): Promise<void> {
        if (!frameRef.current) return;
        setStatus("saving");
        const croppedPhoto = await cropPhoto(photo, frameRef.current.getRectangle()).catch(() => undefined);
        if (!croppedPhoto) return setStatus("failed");
        onCrop(croppedPhoto);
        onClose();
    }

    return (
        <PhotoModal
            title={t("cropper.title")}
            headerRight={
                <Button
                    size="medium"
                    label={t("common:actions.done")}
                    isLoading={status === "saving"}
                    onPress={saveCrop}
                />
            }
            onClose={onClose}
        >
            <View className="mx-4 flex-1 items-center justify-center" onLayout={handleLayout}>
                {frame.width > 0 && <CropFrame key={shape} ref={frameRef} photo={photo} frame={frame} />}
            </View>
            <View className="w-full max-w-content gap-3 self-center px-4 py-3">
                <View className="flex-row items-center gap-2">
                    <IconButton
                        icon="remove"
                        label={t("cropper.zoomOut")}
                        variant="scrim"
                        onPress={() => frameRef.current?.zoomBy(1 / ZOOM_STEP)}
                    />
                    <AppText
                        variant="footnote"
                        color="onTint"
                        role={status === "failed" ? "alert" : undefined}
                        className="flex-1 text-center"
                    >
                        {t(status === "failed" ? "cropper.failed" : "cropper.hint")}
                    </AppText>
                    <IconButton
                        icon="add"
                        label={t("cropper.zoomIn")}
                        variant="scrim"
                        onPress={() => frameRef.current?.zoomBy(ZOOM_STEP)}
                    />
                </View>
                {!fixedShape && <SegmentedControl<Shape> options={shapeOptions} value={shape} onChange={setShape} />}
            </View>
        </PhotoModal>
    );
}

/** Crops a photo by moving and zooming it under a frame. */
export function PhotoCropper({ photo, ...props }: PhotoCropperProps): ReactNode {
    return photo ? <OpenPhotoCropper key={photo.uri} {...props} photo={photo} /> : null;
}
