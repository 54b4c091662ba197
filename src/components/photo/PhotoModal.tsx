import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, View, type ModalProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/button/IconButton";
import { ToastHost } from "@/components/feedback/ToastHost";
import { AppText } from "@/components/text/AppText";
import { darkColors } from "@/theme/tokens";

interface PhotoModalProps extends Pick<ModalProps, "visible" | "onDismiss"> {
    title: string;
    headerRight?: ReactNode;
    /** Set to false if another modal may open right after this one: iOS cannot present during a dismissal. */
    isAnimated?: boolean;
    onClose(): void;
    children: ReactNode;
}

/** The black full-screen frame of the camera, the cropper and the viewer. */
export function PhotoModal({
    title,
    headerRight,
    isAnimated = true,
    onClose,
    children,
    ...modalProps
}: PhotoModalProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const rootStyle = {
        flex: 1,
        backgroundColor: darkColors.background,
        paddingTop: Math.max(insets.top, 8),
        paddingBottom: Math.max(insets.bottom, 12),
    };
    return (
        <Modal
            {...modalProps}
            animationType={isAnimated ? "fade" : "none"}
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            {/* On Android a modal is a separate window, outside the app's gesture root and above its toasts. */}
            <GestureHandlerRootView style={rootStyle}>
                <StatusBar style="light" />
                <View className="flex-row items-center gap-2 px-3.5 pb-2">
                    <View className="flex-1 items-start">
                        <IconButton icon="close" label={t("actions.close")} variant="scrim" onPress={onClose} />
                    </View>
                    <AppText variant="headline" color="onTint" role="heading" maxFontSizeMultiplier={1.3}>
                        {title}
                    </AppText>
                    <View className="flex-1 items-end">{headerRight}</View>
                </View>
                {children}
                {Platform.OS === "android" && <ToastHost />}
            </GestureHandlerRootView>
        </Modal>
    );
}
