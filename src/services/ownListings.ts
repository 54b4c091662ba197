import type { Page, Schemas } from "@/types/api";
import type { OwnListing } from "@/types/providers";
import type { Api } from "./api";

export function listOwnListings(api: Api, active: boolean | undefined, cursor?: string): Promise<Page<OwnListing>> {
    return api.get("/clinic/listings", { query: { active, cursor } });
}

export function getOwnListing(api: Api, id: string): Promise<OwnListing> {
    return api.get("/clinic/listings/{id}", { path: { id } });
}

export function createListing(api: Api, body: Schemas["ListingInput"]): Promise<OwnListing> {
    return api.post("/clinic/listings", { body });
}

export function updateListing(api: Api, id: string, body: Schemas["ListingChanges"]): Promise<OwnListing> {
    return api.patch("/clinic/listings/{id}", { path: { id }, body });
}

export function archiveListing(api: Api, id: string): Promise<void> {
    return api.delete("/clinic/listings/{id}", { path: { id } });
}
