import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { TreatmentSummary } from "@/types/catalog";
import { PhotoRow } from "./PhotoRow";
import { StartingPrice } from "./StartingPrice";

export function TreatmentRow({
    treatment,
    trailing,
}: {
    treatment: TreatmentSummary;
    trailing?: ReactNode;
}): ReactNode {
    const navigation = useNavigation();
    return (
        <PhotoRow
            photo={
                <RemotePhoto
                    photoKey={treatment.photoKey}
                    displayWidth={112}
                    className="h-[84px] w-[100px] max-w-[32%] rounded-image"
                />
            }
            trailing={trailing}
            onPress={() => navigation.navigate("TreatmentDetail", { treatmentId: treatment.id })}
        >
            <AppText variant="callout" weight={600} numberOfLines={2}>
                {treatment.name}
            </AppText>
            <AppText variant="footnote" color="labelSecondary" numberOfLines={2}>
                {treatment.summary}
            </AppText>
            <StartingPrice priceCny={treatment.priceRange?.min} />
        </PhotoRow>
    );
}
