import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/text/AppText";
import { useDistance } from "@/hooks/usePosition";
import { useServices } from "@/hooks/useServices";
import type { Clinic } from "@/types/catalog";
import { toast } from "@/utils/toast";

/** The map pin and the address. The address, distance and copy button need no map. */
export function ClinicAddress({ clinic }: { clinic: Clinic }): ReactNode {
    const { t } = useTranslation("catalog");
    const { PinMap } = useServices().adapters;
    const distance = useDistance(clinic);

    async function copyAddress(): Promise<void> {
        await setStringAsync(clinic.address);
        toast.success(t("clinic.addressCopied"));
    }

    return (
        <View>
            {PinMap && (
                <ErrorBoundary fallback={null}>
                    <View
                        accessible
                        role="img"
                        accessibilityLabel={t("clinic.map", { address: clinic.address })}
                        className="h-[104px]"
                    >
                        <PinMap lat={clinic.lat} lng={clinic.lng} />
                    </View>
                </ErrorBoundary>
            )}
            <View className="flex-row items-center gap-2 pl-3.5 pr-1">
                <AppText variant="footnote" weight={500} selectable className="flex-1 py-2">
                    {clinic.address}
                </AppText>
                {distance ? (
                    <AppText variant="footnote" color="labelSecondary">
                        {distance}
                    </AppText>
                ) : null}
                <IconButton
                    icon="copy-outline"
                    label={t("clinic.copyAddress")}
                    variant="plain"
                    color="tint"
                    size={34}
                    onPress={copyAddress}
                />
            </View>
        </View>
    );
}
