import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/layout/FormScreen";
import { useConfirm } from "@/hooks/useConfirm";
import { useArchiveListing, useSaveListing } from "@/hooks/useOwnListings";
import type { OwnListing } from "@/types/providers";
import type { Schemas } from "@/types/api";
import { listingFormSchema, NEW_LISTING_VALUES, toListingValues } from "../listingForm";
import { ListingFields } from "./ListingFields";

interface ListingFormProps {
    title: string;
    doctors: Schemas["TeamParty"][];
    /** Omit to create a listing. */
    listing?: OwnListing;
}

export function ListingForm({ title, doctors, listing }: ListingFormProps): ReactNode {
    const { t } = useTranslation("clinic");
    const confirm = useConfirm();
    const saveListing = useSaveListing(listing?.id);
    const archiveListing = useArchiveListing();
    const teamDoctorIds = doctors.map(({ id }) => id);
    const form = useForm({
        resolver: zodResolver(listingFormSchema),
        values: listing ? toListingValues(listing, teamDoctorIds) : NEW_LISTING_VALUES,
        resetOptions: { keepDirtyValues: true },
    });

    async function confirmArchive(listingId: string, close: () => void): Promise<void> {
        const isConfirmed = await confirm({
            title: t("editor.archiveTitle"),
            message: t("editor.archiveText"),
            confirmLabel: t("editor.archive"),
            isDestructive: true,
        });
        if (isConfirmed) archiveListing.mutate(listingId, { onSuccess: close });
    }

    return (
        <FormScreen
            title={title}
            form={form}
            isSaving={saveListing.isPending}
            onSave={(input, close) => saveListing.mutate(input, { onSuccess: close })}
            deleteAction={
                listing && {
                    label: t("editor.archive"),
                    isLoading: archiveListing.isPending,
                    onPress: (close) => confirmArchive(listing.id, close),
                }
            }
        >
            <ListingFields doctors={doctors} isNew={!listing} />
        </FormScreen>
    );
}
