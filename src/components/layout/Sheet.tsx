import {
    BottomSheetBackdrop,
    BottomSheetHandle,
    BottomSheetModal,
    BottomSheetScrollView,
    useBottomSheetSpringConfigs,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    type BottomSheetHandleProps,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { memo, useContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, useWindowDimensions, View, type TextInputProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/text/AppText";
import { useServices } from "@/hooks/useServices";
import { registerOpenSheet } from "@/stores/sheets";
import { GUTTER, MAX_CONTENT_WIDTH, radii } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

export function SheetTextInput(props: TextInputProps): ReactNode {
    const { adapters } = useServices();
    return <adapters.SheetTextInput {...props} />;
}

interface SheetProps {
    title: string;
    isOpen: boolean;
    onClose(): void;
    children: ReactNode;
}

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
        <BottomSheetBackdrop {...props} {...DECORATIVE_PROPS} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} />
    );
}

/**
 * Skips updates while the sheet is closing or closed. If the screen renders just as the library removes the modal's
 * portal, the library adds the portal again and never removes it.
 */
const UpdateWhileOpen = memo(
    function UpdateWhileOpen({ children }: { isOpen: boolean; children: ReactNode }): ReactNode {
        return children;
    },
    (_previousProps, nextProps) => !nextProps.isOpen,
);

/** A bottom sheet that is as tall as its content, on the grouped background. Android back and navigation close it. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const navigation = useContext(NavigationContext);
    const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
    const animationConfigs = useBottomSheetSpringConfigs({
        damping: 28,
        stiffness: 280,
        mass: 1,
        overshootClamping: true,
    });
    const modalRef = useRef<BottomSheetModal>(null);
    const [hasSlidIn, setHasSlidIn] = useState(false);
    const requestClose = useEffectEvent(onClose);

    useEffect(() => {
        if (!isOpen) return;
        Keyboard.dismiss();
        modalRef.current?.present();
        return registerOpenSheet();
    }, [isOpen]);

    // Dismissing a modal that has not finished sliding in can leave it mounted, so the dismissal waits.
    useEffect(() => {
        if (!isOpen && hasSlidIn) modalRef.current?.dismiss();
    }, [isOpen, hasSlidIn]);

    useEffect(() => {
        if (!isOpen) return;
        const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
            requestClose();
            return true;
        });
        const unsubscribeBlur = navigation?.addListener("blur", () => requestClose());
        return () => {
            backSubscription.remove();
            unsubscribeBlur?.();
        };
    }, [isOpen, navigation]);

    return (
        <UpdateWhileOpen isOpen={isOpen}>
            <BottomSheetModal
                ref={modalRef}
                {...DECORATIVE_PROPS}
                onChange={(index) => {
                    if (index >= 0) setHasSlidIn(true);
                }}
                onDismiss={() => {
                    setHasSlidIn(false);
                    onClose();
                }}
                topInset={insets.top + 8}
                activeOffsetY={DRAG_THRESHOLDS}
                failOffsetX={DRAG_THRESHOLDS}
                keyboardBlurBehavior="restore"
                animationConfigs={animationConfigs}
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
                    {/* The sheet renders in a portal, outside its screen's navigation context. */}
                    <NavigationContext value={navigation}>
                        <View
                            role="dialog"
                            aria-modal
                            aria-label={title}
                            onAccessibilityEscape={onClose}
                            className="gap-2.5 px-4"
                            style={{ paddingBottom: insets.bottom + GUTTER }}
                        >
                            <View className="flex-row items-center gap-2">
                                <AppText variant="title3" role="heading" className="flex-1">
                                    {title}
                                </AppText>
                                <IconButton icon="close" label={t("actions.close")} size={32} onPress={onClose} />
                            </View>
                            {children}
                        </View>
                    </NavigationContext>
                </BottomSheetScrollView>
            </BottomSheetModal>
        </UpdateWhileOpen>
    );
}
