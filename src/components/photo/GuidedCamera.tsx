import { CameraView, type CameraType } from "expo-camera";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { PhotoReference, PickedPhoto } from "@/utils/localPhoto";
import { getContainedSize } from "@/utils/photoGeometry";
import { PhotoImage } from "./PhotoImage";
import { PhotoModal } from "./PhotoModal";

const PREVIEW_ASPECT_RATIO = 3 / 4;
const OVERLAY_OPACITY = 0.4;

export interface CameraGuidance {
    /** An earlier photo, shown translucent over the preview so that the framing matches. */
    overlay?: PhotoReference;
    /** Drawn over the preview, filling it. */
    guide?: ReactNode;
    hint?: string;
    initialFacing?: CameraType;
}

interface GuidedCameraProps extends CameraGuidance {
    onCapture(photo: PickedPhoto): void;
    onOpenLibrary(): void;
    onClose(): void;
}

/** Requires the camera permission. */
export function GuidedCamera(props: GuidedCameraProps): ReactNode {
    const { overlay, guide, initialFacing = overlay ? "front" : "back", onCapture, onOpenLibrary, onClose } = props;
    const { t } = useTranslation("photos");
    const cameraRef = useRef<CameraView>(null);
    const [availableSize, handleLayout] = useLayoutSize();
    const [facing, setFacing] = useState(initialFacing);
    const [isReady, setIsReady] = useState(false);
    const [isCapturing, setIsCapturing] = useState(false);
    const [hasFailed, setHasFailed] = useState(false);
    const [isOverlayShown, setIsOverlayShown] = useState(true);
    const [isVisible, setIsVisible] = useState(true);
    const hint = props.hint ?? (overlay && isOverlayShown ? t("camera.overlayHint") : t("camera.hint"));
    const canCapture = isReady && !isCapturing;

    async function capturePhoto(): Promise<void> {
        setIsCapturing(true);
        const picture = await cameraRef.current?.takePictureAsync({ quality: 0.95 }).catch(() => undefined);
        setIsCapturing(false);
        setHasFailed(!picture);
        if (picture) onCapture({ uri: picture.uri, fileName: "camera.jpg" });
    }

    // The library returns its photos while it is still sliding out, when iOS cannot dismiss a modal beneath it.
    // There the camera is dismissed first, and `onDismiss`, which only iOS calls, opens the library.
    function switchToLibrary(): void {
        if (Platform.OS === "ios") setIsVisible(false);
        else onOpenLibrary();
    }

    const overlayToggle = overlay && (
        <IconButton
            icon="layers"
            label={t(isOverlayShown ? "camera.hideOverlay" : "camera.showOverlay")}
            variant={isOverlayShown ? "filled" : "scrim"}
            onPress={() => setIsOverlayShown(!isOverlayShown)}
        />
    );

    return (
        <PhotoModal
            title={t("camera.title")}
            headerRight={overlayToggle}
            isAnimated={false}
            visible={isVisible}
            onDismiss={isVisible ? undefined : onOpenLibrary}
            onClose={onClose}
        >
            <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
                <View
                    className="overflow-hidden rounded-sheet"
                    style={getContainedSize(PREVIEW_ASPECT_RATIO, availableSize)}
                >
                    <CameraView
                        ref={cameraRef}
                        facing={facing}
                        onCameraReady={() => setIsReady(true)}
                        onMountError={() => setHasFailed(true)}
                        style={StyleSheet.absoluteFill}
                    />
                    {overlay && isOverlayShown && (
                        <PhotoImage
                            photo={overlay}
                            displayWidth={availableSize.width}
                            contentFit="contain"
                            alt={t("camera.overlay")}
                            // The front camera's preview is mirrored and its photos are not.
                            style={{ opacity: OVERLAY_OPACITY, transform: [{ scaleX: facing === "front" ? -1 : 1 }] }}
                        />
                    )}
                    {guide}
                </View>
            </View>
            <AppText
                variant="subhead"
                color="onTint"
                role={hasFailed ? "alert" : undefined}
                className="px-8 py-4 text-center"
            >
                {hasFailed ? t("camera.failed") : hint}
            </AppText>
            <View className="w-full max-w-content flex-row items-center justify-around self-center pb-3">
                <IconButton
                    icon="images"
                    label={t("picker.chooseFromLibrary")}
                    variant="scrim"
                    size={50}
                    onPress={switchToLibrary}
                />
                <Touchable
                    accessibilityLabel={t("camera.shutter")}
                    disabled={!canCapture}
                    onPress={capturePhoto}
                    className="h-[76px] w-[76px] rounded-full border-4 border-onTint p-1"
                    style={{ opacity: canCapture ? 1 : 0.4 }}
                >
                    <View className="flex-1 rounded-full bg-onTint" />
                </Touchable>
                <IconButton
                    icon="camera-reverse"
                    label={t("camera.switch")}
                    variant="scrim"
                    size={50}
                    onPress={() => setFacing(facing === "front" ? "back" : "front")}
                />
            </View>
        </PhotoModal>
    );
}
