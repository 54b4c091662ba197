import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import type { FaceAnalysis } from "@/types/face";

export function SuggestedTreatments({ treatments }: { treatments: FaceAnalysis["suggestedTreatments"] }): ReactNode {
    const { t } = useTranslation("face");
    const navigation = useNavigation();
    if (treatments.length === 0) return null;
    return (
        <>
            <SectionHeader title={t("result.suggestions")} />
            <AppText variant="footnote" color="labelSecondary" className="-mt-1.5">
                {t("result.suggestionsText")}
            </AppText>
            <ListGroup separatorInset={78}>
                {treatments.map(({ id, name, summary, photoKey }) => (
                    <ListRow
                        key={id}
                        label={name}
                        detail={summary}
                        leading={
                            <RemotePhoto
                                photoKey={photoKey}
                                displayWidth={52}
                                className="my-0.5 h-[52px] w-[52px] rounded-thumbnail"
                            />
                        }
                        onPress={() => navigation.navigate("TreatmentDetail", { treatmentId: id })}
                    />
                ))}
            </ListGroup>
        </>
    );
}
