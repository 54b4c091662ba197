import type { ReactNode } from "react";
import { View } from "react-native";
import { PhotoGallery } from "@/components/photo/PhotoGallery";
import { AppText } from "@/components/text/AppText";

interface EvidenceSectionProps {
    label: string;
    text?: string;
    photoKeys?: string[];
}

/** Labelled text and photos. Renders nothing when it has neither. */
export function EvidenceSection({ label, text, photoKeys = [] }: EvidenceSectionProps): ReactNode {
    if (!text && photoKeys.length === 0) return null;
    return (
        <View className="gap-1.5">
            <AppText variant="footnote" weight={500} color="labelSecondary">
                {label}
            </AppText>
            {text ? (
                <AppText variant="subhead" selectable>
                    {text}
                </AppText>
            ) : null}
            {photoKeys.length > 0 && <PhotoGallery photoKeys={photoKeys} isPrivate />}
        </View>
    );
}
