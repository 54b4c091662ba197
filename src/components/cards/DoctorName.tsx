import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText, type AppTextProps } from "@/components/text/AppText";

interface DoctorNameProps extends Pick<AppTextProps, "variant" | "numberOfLines"> {
    name: string;
}

/** A doctor's name with the verification mark. Only verified doctors are listed. */
export function DoctorName({ name, variant = "subhead", numberOfLines = 1 }: DoctorNameProps): ReactNode {
    const { t } = useTranslation("catalog");
    return (
        <View className="max-w-full flex-row items-center gap-1">
            <AppText variant={variant} weight={600} numberOfLines={numberOfLines} className="shrink">
                {t("doctor.name", { name })}
            </AppText>
            <Icon name="checkmark-circle" size={14} color="tint" />
        </View>
    );
}
