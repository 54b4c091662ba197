import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { RatingLine } from "@/components/cards/RatingLine";
import { Icon } from "@/components/icon/Icon";
import { IconTile } from "@/components/icon/IconTile";
import { AppText } from "@/components/text/AppText";
import { useDistance } from "@/hooks/usePosition";
import type { ClinicOverview } from "@/types/catalog";
import { joinDetails } from "@/utils/text";

/** A row of a ListGroup that opens a clinic. */
export function ClinicLinkRow({ clinic }: { clinic: ClinicOverview }): ReactNode {
    const navigation = useNavigation();
    const distance = useDistance(clinic);
    return (
        <Touchable
            feedback="fade"
            onPress={() => navigation.navigate("ClinicDetail", { clinicId: clinic.id })}
            className="flex-row items-center gap-3 px-3.5 py-2.5"
        >
            <IconTile name="business" />
            <View className="flex-1">
                <AppText variant="callout">{clinic.name}</AppText>
                <RatingLine clinic={clinic} details={joinDetails(clinic.district, distance)} />
            </View>
            <Icon name="chevron-forward" size={17} color="gray" />
        </Touchable>
    );
}
