import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
    useBottomSheetSpringConfigs,
    type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, useWindowDimensions, View, type TextInputProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/text/AppText";
import { useServices } from "@/hooks/useServices";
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

function renderBackdrop(props: BottomSheetBackdropProps): ReactNode {
    return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} />;
}

/** A bottom sheet that is as tall as its content, on the grouped background. Android back closes it. */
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
    const isPresented = useRef(false);

    useEffect(() => {
        const modal = modalRef.current;
        if (!isOpen) {
            // Dismissing a modal that is not presented prevents its next presentation.
            if (isPresented.current) modal?.dismiss();
            return;
        }
        Keyboard.dismiss();
        isPresented.current = true;
        modal?.present();
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            modal?.dismiss();
            return true;
        });
        return () => subscription.remove();
    }, [isOpen]);

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            accessibilityRole="none"
            onDismiss={() => {
                isPresented.current = false;
                onClose();
            }}
            topInset={insets.top + 8}
            keyboardBlurBehavior="restore"
            animationConfigs={animationConfigs}
            backdropComponent={renderBackdrop}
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
    );
}
