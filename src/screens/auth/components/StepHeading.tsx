import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";

export function StepHeading({ title, text }: { title: string; text: string }): ReactNode {
    return (
        <View className="mb-6 gap-2">
            <AppText variant="title1" role="heading" className="text-center">
                {title}
            </AppText>
            <AppText variant="subhead" color="labelSecondary" className="text-center">
                {text}
            </AppText>
        </View>
    );
}
