import type { Paths, Schemas } from "./api";

export type TreatmentSummary = Schemas["TreatmentSummary"];
export type Treatment = Schemas["Treatment"];
export type ClinicOverview = Schemas["ClinicOverview"];
export type ClinicSummary = Schemas["ClinicSummary"];
export type Clinic = Schemas["Clinic"];
export type DoctorSummary = Schemas["DoctorSummary"];
export type Doctor = Schemas["Doctor"];
export type Listing = Schemas["Listing"];
export type ListingDetail = Schemas["ListingDetail"];
export type Home = Schemas["Home"];

type CatalogPath = "/treatments" | "/clinics" | "/doctors" | "/listings";

type ListQuery<Path extends CatalogPath> = NonNullable<Paths[Path]["get"]["parameters"]["query"]>;

export type TreatmentQuery = ListQuery<"/treatments">;
export type ClinicQuery = ListQuery<"/clinics">;
export type DoctorQuery = ListQuery<"/doctors">;
export type ListingQuery = ListQuery<"/listings">;
