import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { AppText } from "@/components/text/AppText";
import { lightColors } from "@/theme/tokens";

export function RedeemCode({ code }: { code: string }): ReactNode {
    const { t } = useTranslation("orders");
    return (
        <View className="items-center gap-0.5 px-4 pb-0.5 pt-3">
            {/* Scanners expect dark modules on white, in dark mode too. */}
            <View
                accessible
                role="img"
                accessibilityLabel={t("detail.qrCode")}
                className="mb-1.5 rounded-notice bg-white p-3"
            >
                <QRCode value={code} size={124} color={lightColors.label} backgroundColor={lightColors.surface} />
            </View>
            <AppText
                variant="title1"
                weight={600}
                selectable
                accessibilityLabel={t("detail.spokenCode", { characters: [...code].join(" ") })}
                maxFontSizeMultiplier={1.3}
                style={{ letterSpacing: 3 }}
            >
                {`${code.slice(0, 4)} ${code.slice(4)}`}
            </AppText>
            <AppText variant="caption1" color="labelSecondary" className="text-center">
                {t("detail.codeHint")}
            </AppText>
        </View>
    );
}
