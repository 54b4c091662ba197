import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";
import { FormLoader } from "@/components/layout/FormScreen";
import { Screen } from "@/components/layout/Screen";
import { useTeam } from "@/hooks/useTeams";
import type { ScreenProps } from "@/navigation/types";
import { ListingForm } from "./components/ListingForm";

export function NewListingScreen({ navigation }: ScreenProps<"NewListing">): ReactNode {
    const { t } = useTranslation("clinic");
    const title = t("listings.create");
    return (
        <FormLoader title={title} query={useTeam("clinic")}>
            {({ members }) =>
                members.length > 0 ? (
                    <ListingForm title={title} doctors={members} />
                ) : (
                    <Screen title={title} isModal>
                        <EmptyState
                            artworkName="consultation"
                            title={t("editor.noDoctorTitle")}
                            text={t("editor.noDoctorText")}
                            action={{
                                label: t("editor.openDoctors"),
                                onPress: () => navigation.replace("ClinicDoctors"),
                            }}
                        />
                    </Screen>
                )
            }
        </FormLoader>
    );
}
