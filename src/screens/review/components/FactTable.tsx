import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Separator } from "@/components/layout/Separator";
import { AppText } from "@/components/text/AppText";

type Fact = [label: string, value: string | number | null | undefined];

/** An inset table inside a Card. A fact without a value is left out. */
export function FactTable({ facts }: { facts: Fact[] }): ReactNode {
    const presentFacts = facts.filter(([, value]) => value || value === 0);
    return (
        <View className="rounded-notice bg-fill px-3">
            {presentFacts.map(([label, value], index) => (
                <Fragment key={label}>
                    {index > 0 && <Separator />}
                    <View className="min-h-9 flex-row items-center gap-3 py-2">
                        <AppText variant="footnote" color="labelSecondary" className="max-w-[60%]">
                            {label}
                        </AppText>
                        <AppText variant="footnote" weight={500} selectable className="flex-1 text-right">
                            {value}
                        </AppText>
                    </View>
                </Fragment>
            ))}
        </View>
    );
}
