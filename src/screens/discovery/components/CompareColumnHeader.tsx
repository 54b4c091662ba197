import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Touchable } from "@/components/button/Touchable";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { CompareColumn } from "@/hooks/useCompareColumns";
import { removeCompareItem } from "@/stores/compare";
import { getColumnName } from "../compareRows";

const MIN_WIDTH_FOR_LARGER_NAME = 380;
/** Lets a ten-letter word fit one of four columns on a narrow phone. */
const NAME_LETTER_SPACING = -0.35;

export function CompareColumnHeader({ column }: { column: CompareColumn }): ReactNode {
    const { t } = useTranslation("discovery");
    const navigation = useNavigation();
    const { item, record } = column;
    const name = getColumnName(column);
    const isCompact = useWindowDimensions().width < MIN_WIDTH_FOR_LARGER_NAME;
    const textProps = { maxFontSizeMultiplier: 1.2, className: clsx("text-center", isCompact ? "-mx-0.5" : "mx-0.5") };

    function openDetail(): void {
        if (item.kind === "listing") navigation.navigate("ListingDetail", { listingId: item.id });
        else navigation.navigate("ClinicDetail", { clinicId: item.id });
    }

    return (
        <View className="flex-1">
            <Touchable disabled={!record} onPress={openDetail} className="grow">
                <RemotePhoto
                    photoKey={record?.clinic.photoKey}
                    displayWidth={160}
                    placeholderIcon="business-outline"
                    className={clsx("mx-0.5 mb-1.5 h-[76px] rounded-image", !record && "opacity-60")}
                />
                <AppText
                    {...textProps}
                    variant={isCompact ? "caption2" : "caption1"}
                    weight={600}
                    numberOfLines={3}
                    style={{ letterSpacing: NAME_LETTER_SPACING }}
                >
                    {name}
                </AppText>
                <AppText
                    {...textProps}
                    variant="caption2"
                    color={record ? "labelSecondary" : "danger"}
                    numberOfLines={1}
                    style={{ marginTop: "auto" }}
                >
                    {record ? record.clinic.district : t("compare.unavailable")}
                </AppText>
            </Touchable>
            <View className="absolute -right-1 -top-1.5">
                <IconButton
                    icon="close"
                    label={t("compare.remove", { name })}
                    variant="scrim"
                    size={22}
                    onPress={() => removeCompareItem(item.id)}
                />
            </View>
        </View>
    );
}
