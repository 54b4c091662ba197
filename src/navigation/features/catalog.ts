import { ClinicDetailScreen } from "@/screens/catalog/ClinicDetailScreen";
import { ClinicListScreen } from "@/screens/catalog/ClinicListScreen";
import { DoctorDetailScreen } from "@/screens/catalog/DoctorDetailScreen";
import { EyeSpecialistsScreen } from "@/screens/catalog/EyeSpecialistsScreen";
import { ListingDetailScreen } from "@/screens/catalog/ListingDetailScreen";
import { OfferListScreen } from "@/screens/catalog/OfferListScreen";
import { TreatmentDetailScreen } from "@/screens/catalog/TreatmentDetailScreen";
import { TreatmentListScreen } from "@/screens/catalog/TreatmentListScreen";
import { parseCategory } from "@/types/category";
import type { Feature } from "../feature";

export const catalogFeature: Feature = {
    screens: {
        TreatmentList: { component: TreatmentListScreen, path: "treatments", parse: { category: parseCategory } },
        TreatmentDetail: { component: TreatmentDetailScreen, path: "treatments/:treatmentId" },
        OfferList: { component: OfferListScreen, path: "listings" },
        ListingDetail: { component: ListingDetailScreen, path: "listings/:listingId" },
        ClinicList: { component: ClinicListScreen, path: "clinics", parse: { curated: (value) => value === "true" } },
        ClinicDetail: { component: ClinicDetailScreen, path: "clinics/:clinicId" },
        DoctorDetail: { component: DoctorDetailScreen, path: "doctors/:doctorId" },
        EyeSpecialists: { component: EyeSpecialistsScreen, path: "eye-specialists" },
    },
};
