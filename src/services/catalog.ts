import type { Page, Schemas } from "@/types/api";
import type {
    Clinic,
    ClinicQuery,
    ClinicSummary,
    Doctor,
    DoctorQuery,
    DoctorSummary,
    Home,
    Listing,
    ListingDetail,
    ListingQuery,
    Treatment,
    TreatmentQuery,
    TreatmentSummary,
} from "@/types/catalog";
import type { Api } from "./api";
import { listAllPages } from "./pagination";

export function getHome(api: Api, cityCode: string): Promise<Home> {
    return api.get("/home", { query: { cityCode } });
}

export function listTreatments(api: Api, query: TreatmentQuery): Promise<Page<TreatmentSummary>> {
    return api.get("/treatments", { query });
}

export function listAllTreatments(api: Api): Promise<TreatmentSummary[]> {
    return listAllPages((cursor) => listTreatments(api, { limit: 100, cursor }));
}

export function getTreatment(api: Api, id: string, cityCode: string): Promise<Treatment> {
    return api.get("/treatments/{id}", { path: { id }, query: { cityCode } });
}

export function listClinics(api: Api, query: ClinicQuery): Promise<Page<ClinicSummary>> {
    return api.get("/clinics", { query });
}

export function listClinicLocations(api: Api, cityCode: string): Promise<Page<Schemas["ClinicLocation"]>> {
    return api.get("/cities/{code}/clinic-locations", { path: { code: cityCode } });
}

export function getClinic(api: Api, id: string): Promise<Clinic> {
    return api.get("/clinics/{id}", { path: { id } });
}

export function listDoctors(api: Api, query: DoctorQuery): Promise<Page<DoctorSummary>> {
    return api.get("/doctors", { query });
}

export function getDoctor(api: Api, id: string): Promise<Doctor> {
    return api.get("/doctors/{id}", { path: { id } });
}

export function listListings(api: Api, query: ListingQuery): Promise<Page<Listing>> {
    return api.get("/listings", { query });
}

export function getListing(api: Api, id: string): Promise<ListingDetail> {
    return api.get("/listings/{id}", { path: { id } });
}
