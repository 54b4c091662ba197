import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { SelectionMark } from "@/components/input/SelectionMark";
import { AppText } from "@/components/text/AppText";
import { GroupLabel } from "@/components/text/GroupLabel";
import type { OrderInput } from "@/types/orders";
import { formatYuan } from "@/utils/money";

type PaymentOption = OrderInput["paymentOption"];

interface PaymentOptionsProps {
    price: number;
    deposit: number;
    value: PaymentOption;
    onChange(value: PaymentOption): void;
}

export function PaymentOptions({ price, deposit, value, onChange }: PaymentOptionsProps): ReactNode {
    const { t } = useTranslation("orders");
    const options = [
        { option: "deposit", amount: deposit, note: t("checkout.balance", { amount: formatYuan(price - deposit) }) },
        { option: "full", amount: price, note: t("checkout.noBalance") },
    ] as const;
    return (
        <>
            <GroupLabel>{t("checkout.paymentOption")}</GroupLabel>
            <View role="radiogroup" aria-label={t("checkout.paymentOption")} className="flex-row gap-2.5">
                {options.map(({ option, amount, note }) => (
                    <Touchable
                        key={option}
                        role="radio"
                        aria-checked={option === value}
                        onPress={() => onChange(option)}
                        className={clsx(
                            "flex-1 gap-0.5 rounded-card border-2 bg-surface px-3 py-2.5",
                            option === value ? "border-tint" : "border-surface",
                        )}
                    >
                        <View className="flex-row items-center">
                            <AppText variant="subhead" weight={500} className="flex-1">
                                {t(`checkout.option.${option}`)}
                            </AppText>
                            <SelectionMark isSelected={option === value} />
                        </View>
                        <AppText variant="title2" maxFontSizeMultiplier={1.3}>
                            {formatYuan(amount)}
                        </AppText>
                        <AppText variant="caption1" color="labelSecondary">
                            {note}
                        </AppText>
                    </Touchable>
                ))}
            </View>
        </>
    );
}
