import type { ReactNode } from "react";
import { View } from "react-native";
import { PhotoGallery } from "@/components/photo/PhotoGallery";
import { AppText } from "@/components/text/AppText";
import { useClaimReasonLabel } from "@/hooks/useClaims";
import type { Schemas } from "@/types/api";

/** What the buyer wrote and attached. Put it in a Card. */
export function ClaimStatement({ claim }: { claim: Schemas["Claim"] }): ReactNode {
    const getReasonLabel = useClaimReasonLabel();
    return (
        <View className="gap-1.5">
            <AppText variant="callout" weight={600}>
                {getReasonLabel(claim.reason)}
            </AppText>
            {claim.description !== "" && (
                <AppText variant="subhead" selectable>
                    {claim.description}
                </AppText>
            )}
            {claim.photos.length > 0 && (
                <View className="pt-1">
                    <PhotoGallery photoKeys={claim.photos} isPrivate />
                </View>
            )}
        </View>
    );
}
