import type { Category } from "@/types/category";

export type CatalogParams = {
    TreatmentList: { category?: Category } | undefined;
    TreatmentDetail: { treatmentId: string };
    OfferList: { treatmentId?: string; clinicId?: string; doctorId?: string } | undefined;
    ListingDetail: { listingId: string };
    ClinicList: { curated?: boolean } | undefined;
    ClinicDetail: { clinicId: string };
    DoctorDetail: { doctorId: string };
    EyeSpecialists: undefined;
};
