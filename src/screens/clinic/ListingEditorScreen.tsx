import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "@/components/layout/FormScreen";
import { useOwnListing } from "@/hooks/useOwnListings";
import { useTeam } from "@/hooks/useTeams";
import type { ScreenProps } from "@/navigation/types";
import { ListingForm } from "./components/ListingForm";

export function ListingEditorScreen({ route }: ScreenProps<"ListingEditor">): ReactNode {
    const title = useTranslation("clinic").t("editor.editTitle");
    const listingQuery = useOwnListing(route.params.listingId);
    const teamQuery = useTeam("clinic");
    return (
        <FormLoader title={title} query={listingQuery}>
            {(listing) => (
                <FormLoader title={title} query={teamQuery}>
                    {({ members }) => <ListingForm title={title} doctors={members} listing={listing} />}
                </FormLoader>
            )}
        </FormLoader>
    );
}
