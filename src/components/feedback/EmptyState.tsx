import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { artwork, type ArtworkName } from "@/theme/artwork";
import { radii } from "@/theme/tokens";

interface EmptyStateProps {
    title: string;
    text: string;
    artworkName?: ArtworkName;
    /** Shown in place of the artwork. */
    icon?: IconName;
    action?: { label: string; onPress(): void };
}

export function EmptyState({ title, text, artworkName = "recovery", icon, action }: EmptyStateProps): ReactNode {
    return (
        <View className="items-center px-6 py-10">
            {icon ? (
                <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-fillStrong">
                    <Icon name={icon} size={32} color="labelSecondary" />
                </View>
            ) : (
                <DecorativeImage
                    source={artwork[artworkName]}
                    style={{ width: 168, height: 104, borderRadius: radii.card }}
                />
            )}
            <AppText variant="title3" role="heading" className="mt-4 text-center">
                {title}
            </AppText>
            <AppText variant="subhead" color="labelSecondary" className="mt-1 max-w-[290px] text-center">
                {text}
            </AppText>
            {action && <Button label={action.label} onPress={action.onPress} className="mt-5 min-w-36" />}
        </View>
    );
}
