import type { Category } from "@/types/category";

export type CatalogParams = {
    TreatmentList: { category?: Category } | undefined;
    TreatmentDetail: { treatmentId: string };
    ListingDetail: { listingId: string };
    ClinicList: { curated?: boolean } | undefined;
    ClinicDetail: { clinicId: string };
    DoctorDetail: { doctorId: string };
    EyeSpecialists: undefined;
};
