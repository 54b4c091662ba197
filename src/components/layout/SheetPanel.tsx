import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetHandle,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    type BottomSheetHandleProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/text/AppText";
import { GUTTER, MAX_CONTENT_WIDTH, radii } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

export interface SheetProps {
    title: string;
    isOpen: boolean;
    /** Called when the user closes the sheet, and not when `isOpen` turns false. */
    onClose(): void;
    children: ReactNode;
}

const SLIDE_SPRING = { damping: 28, stiffness: 280, mass: 1, overshootClamping: true };

/** `SLIDE_SPRING` reaches its target within this time. */
export const SLIDE_DURATION_MS = 350;

const CLOSED_INDEX = -1;

/** The sheet follows vertical drags only. Otherwise it takes horizontal scrolling from its content on Android. */
const DRAG_THRESHOLDS: [number, number] = [-12, 12];

// The library's backdrop, handle and background have English labels. Screen readers use the close button instead.
const DECORATIVE_PROPS = { accessible: false, accessibilityRole: "none", accessibilityLabel: "" } as const;

function renderHandle(props: BottomSheetHandleProps): ReactNode {
    return <BottomSheetHandle {...props} {...DECORATIVE_PROPS} />;
}

function renderBackground({ style }: BottomSheetBackgroundProps): ReactNode {
    return <View style={style} />;
}

function renderBackdrop(props: BottomSheetBackdropProps): ReactNode {
    return (
        <BottomSheetBackdrop
            {...props}
            {...DECORATIVE_PROPS}
            appearsOnIndex={0}
            disappearsOnIndex={CLOSED_INDEX}
            opacity={0.4}
        />
    );
}

/** The visible part of a Sheet, as tall as its content. It slides in on mount, and out when `isOpen` turns false. */
export function SheetPanel({ title, isOpen, onClose, children }: SheetProps): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
    const sheetRef = useRef<BottomSheet>(null);

    useEffect(() => {
        if (!isOpen) sheetRef.current?.forceClose();
    }, [isOpen]);

    function requestClose(): void {
        if (isOpen) onClose();
    }

    return (
        <BottomSheet
            ref={sheetRef}
            {...DECORATIVE_PROPS}
            enablePanDownToClose
            onAnimate={(_fromIndex, toIndex) => toIndex === CLOSED_INDEX && requestClose()}
            // The library skips `onAnimate` for a sheet that is closed while it slides in.
            onClose={requestClose}
            topInset={insets.top + 8}
            activeOffsetY={DRAG_THRESHOLDS}
            failOffsetX={DRAG_THRESHOLDS}
            keyboardBlurBehavior="restore"
            animationConfigs={SLIDE_SPRING}
            backdropComponent={renderBackdrop}
            backgroundComponent={renderBackground}
            handleComponent={renderHandle}
            style={{ marginHorizontal: sideMargin }}
            backgroundStyle={{
                backgroundColor: colors.grouped,
                borderRadius: radii.sheet,
                borderWidth: 1,
                borderColor: colors.separator,
            }}
            handleIndicatorStyle={{ backgroundColor: colors.separator }}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                    role="dialog"
                    aria-modal={isOpen}
                    aria-label={title}
                    accessibilityElementsHidden={!isOpen}
                    importantForAccessibility={isOpen ? "auto" : "no-hide-descendants"}
                    onAccessibilityEscape={requestClose}
                    className="gap-2.5 px-4"
                    style={{ paddingBottom: insets.bottom + GUTTER, pointerEvents: isOpen ? "auto" : "none" }}
                >
                    <View className="flex-row items-center gap-2">
                        <AppText variant="title3" role="heading" className="flex-1">
                            {title}
                        </AppText>
                        <IconButton icon="close" label={t("actions.close")} size={32} onPress={requestClose} />
                    </View>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheet>
    );
}
