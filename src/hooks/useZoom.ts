import type { ViewStyle } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampOffset, IDENTITY_TRANSFORM, zoomAt, type Size, type ZoomTransform } from "@/utils/photoGeometry";

const DOUBLE_TAP_SCALE = 2.5;
const ANIMATION = { duration: 200 };

interface ZoomOptions {
    /** Size of the content at scale 1. It is centred in `frame`, the view that receives the gesture. */
    content: Size;
    frame: Size;
    isPanEnabled?: boolean;
    onZoomChange?: (isZoomed: boolean) => void;
}

interface Zoom {
    gesture: ComposedGesture;
    contentStyle: AnimatedStyle<ViewStyle>;
    getTransform(): ZoomTransform;
    zoomBy(factor: number): void;
}

/** Pinch, pan and double-tap zoom, on the UI thread. */
export function useZoom({ content, frame, isPanEnabled = true, onZoomChange }: ZoomOptions): Zoom {
    const transform = useSharedValue(IDENTITY_TRANSFORM);

    function getZoomedTransform(factor: number, x: number, y: number): ZoomTransform {
        "worklet";
        const focus = { x: x - frame.width / 2, y: y - frame.height / 2 };
        return clampOffset(zoomAt(transform.get(), factor, focus), content, frame);
    }

    function animateZoom(factor: number, x: number, y: number): void {
        "worklet";
        const target = getZoomedTransform(factor, x, y);
        transform.set(withTiming({ ...target }, ANIMATION));
        if (onZoomChange) scheduleOnRN(onZoomChange, target.scale > 1);
    }

    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => transform.set(getZoomedTransform(scaleChange, focalX, focalY)))
        .onEnd(() => {
            if (onZoomChange) scheduleOnRN(onZoomChange, transform.get().scale > 1);
        });
    const pan = Gesture.Pan()
        .enabled(isPanEnabled)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            const { scale, x, y } = transform.get();
            transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, content, frame));
        });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(16)
        .onEnd(({ x, y }) => animateZoom(transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y));

    return {
        gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
        contentStyle: useAnimatedStyle(() => {
            const { scale, x, y } = transform.get();
            return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
        }),
        getTransform: () => transform.get(),
        zoomBy: (factor) => animateZoom(factor, frame.width / 2, frame.height / 2),
    };
}
