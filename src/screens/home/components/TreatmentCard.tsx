import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { StartingPrice } from "@/components/cards/StartingPrice";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { TreatmentSummary } from "@/types/catalog";

/** A card for a horizontal scroller. It widens to fit its name. */
export function TreatmentCard({ treatment }: { treatment: TreatmentSummary }): ReactNode {
    const navigation = useNavigation();
    return (
        <Touchable
            onPress={() => navigation.navigate("TreatmentDetail", { treatmentId: treatment.id })}
            className="min-w-[148px] max-w-[210px] gap-1.5"
        >
            <RemotePhoto photoKey={treatment.photoKey} displayWidth={164} className="h-[102px] rounded-image" />
            <View className="px-0.5">
                <AppText variant="subhead" weight={600} numberOfLines={1}>
                    {treatment.name}
                </AppText>
                <StartingPrice priceCny={treatment.priceRange?.min} />
            </View>
        </Touchable>
    );
}
