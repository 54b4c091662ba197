import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Badge } from "@/components/feedback/Badge";
import { Icon } from "@/components/icon/Icon";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { shadows } from "@/theme/tokens";
import type { PhotoReference } from "@/utils/localPhoto";
import { clamp } from "@/utils/photoGeometry";
import { PhotoImage } from "./PhotoImage";

const HANDLE_SIZE = 40;
const ACCESSIBILITY_STEP = 0.1;
/** A drag activates after this horizontal distance, which leaves vertical drags to the enclosing scroll view. */
const ACTIVATION_DISTANCE = 8;

interface LabelledPhoto extends PhotoReference {
    label: string;
}

interface BeforeAfterSliderProps {
    before: LabelledPhoto;
    after: LabelledPhoto;
    aspectRatio?: number;
    isPrivate?: boolean;
    /** Sets the corner radius. */
    className?: string;
}

/** Two photos in identical framing, with a divider that the user drags across them. */
export function BeforeAfterSlider(props: BeforeAfterSliderProps): ReactNode {
    const { before, after, aspectRatio = 1, isPrivate, className = "rounded-card" } = props;
    const { t } = useTranslation("photos");
    const [{ width, height }, handleLayout] = useLayoutSize();
    const position = useSharedValue(0.5);
    const [settledPosition, setSettledPosition] = useState(0.5);

    const pan = Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
        .onUpdate(({ x }) => position.set(clamp(x / width, 0, 1)))
        .onEnd(() => scheduleOnRN(setSettledPosition, position.get()));
    const clipStyle = useAnimatedStyle(() => ({ width: position.get() * width }));
    const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * width }] }));

    function moveDivider(distance: number): void {
        const newPosition = clamp(settledPosition + distance, 0, 1);
        position.set(newPosition);
        setSettledPosition(newPosition);
    }

    return (
        <GestureDetector gesture={pan} touchAction="pan-y">
            <View
                accessible
                // On iOS, role="slider" does not set the trait that VoiceOver's swipe adjustment needs.
                accessibilityRole="adjustable"
                accessibilityLabel={t("slider", { before: before.label, after: after.label })}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(settledPosition * 100)}
                accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
                onAccessibilityAction={({ nativeEvent }) =>
                    moveDivider(nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
                }
                collapsable={false}
                onLayout={handleLayout}
                className={`w-full overflow-hidden bg-fillStrong ${className}`}
                style={{ aspectRatio }}
            >
                {width > 0 && <PhotoImage photo={after} displayWidth={width} isPrivate={isPrivate} />}
                <View className="absolute right-3 top-3">
                    <Badge tone="overlay" label={after.label} />
                </View>
                <Animated.View style={[styles.clip, clipStyle]}>
                    <View className="bg-fillStrong" style={{ width, height }}>
                        {width > 0 && <PhotoImage photo={before} displayWidth={width} isPrivate={isPrivate} />}
                        <View className="absolute left-3 top-3">
                            <Badge tone="overlay" label={before.label} />
                        </View>
                    </View>
                </Animated.View>
                <Animated.View style={[styles.divider, dividerStyle]}>
                    <View className="absolute inset-y-0 w-0.5 bg-onTint" />
                    <View className="flex-row items-center justify-center rounded-full bg-onTint" style={styles.handle}>
                        <Icon name="chevron-back" size={15} color="tintFill" />
                        <Icon name="chevron-forward" size={15} color="tintFill" />
                    </View>
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    clip: { position: "absolute", top: 0, bottom: 0, left: 0, overflow: "hidden" },
    divider: {
        position: "absolute",
        top: 0,
        bottom: 0,
        left: -HANDLE_SIZE / 2,
        width: HANDLE_SIZE,
        alignItems: "center",
        justifyContent: "center",
    },
    handle: { width: HANDLE_SIZE, height: HANDLE_SIZE, ...shadows.floating },
});
