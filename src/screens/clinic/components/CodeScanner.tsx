import { CameraView } from "expo-camera";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconTile } from "@/components/icon/IconTile";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useCameraPermission } from "@/hooks/useCameraPermission";

interface CodeScannerProps {
    /** The camera runs only while this is true. */
    isActive: boolean;
    /** Called for every frame that holds a QR code. */
    onScan(text: string): void;
}

export function CodeScanner({ isActive, onScan }: CodeScannerProps): ReactNode {
    const { t } = useTranslation(["clinic", "common"]);
    const [permission, requestPermission] = useCameraPermission();
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    if (permission?.granted && !hasCameraFailed) {
        return (
            <View className="h-72 items-center justify-center gap-3 overflow-hidden rounded-code bg-black">
                {isActive && (
                    <CameraView
                        facing="back"
                        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
                        onBarcodeScanned={({ data }) => onScan(data)}
                        onMountError={() => setHasCameraFailed(true)}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                <View className="h-48 w-48 rounded-card border-[3px] border-white" />
                <View className="rounded-full bg-scrim px-3 py-1">
                    <AppText variant="footnote" weight={500} color="onTint">
                        {t("redeem.aim")}
                    </AppText>
                </View>
            </View>
        );
    }

    const isBlocked = permission?.canAskAgain === false;
    const reason = isBlocked ? "blocked" : "unasked";
    return (
        <Card className="items-center gap-1 px-6 py-8">
            <IconTile name="scan" size={64} />
            <AppText variant="title3" role="heading" className="mt-3 text-center">
                {t("redeem.scanTitle")}
            </AppText>
            <AppText variant="subhead" color="labelSecondary" className="text-center">
                {t(`redeem.camera.${hasCameraFailed ? "failed" : reason}`)}
            </AppText>
            {!hasCameraFailed && (
                <Button
                    variant="tinted"
                    icon="camera"
                    label={t(isBlocked ? "common:actions.openSettings" : "redeem.allowCamera")}
                    onPress={isBlocked ? Linking.openSettings : requestPermission}
                    className="mt-3"
                />
            )}
        </Card>
    );
}
