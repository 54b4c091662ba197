import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { TreatmentSummary } from "@/types/catalog";
import { StartingPrice } from "./StartingPrice";

/** A fixed-width card for a horizontal scroller. */
export function TreatmentCard({ treatment }: { treatment: TreatmentSummary }): ReactNode {
    const navigation = useNavigation();
    return (
        <Touchable
            onPress={() => navigation.navigate("TreatmentDetail", { treatmentId: treatment.id })}
            className="w-[164px] gap-1.5"
        >
            <RemotePhoto photoKey={treatment.photoKey} displayWidth={164} className="h-[108px] rounded-image" />
            <View className="px-0.5">
                <AppText variant="subhead" weight={600} numberOfLines={2}>
                    {treatment.name}
                </AppText>
                <StartingPrice priceCny={treatment.priceRange?.min} />
            </View>
        </Touchable>
    );
}
