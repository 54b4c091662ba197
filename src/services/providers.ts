import type { Schemas } from "@/types/api";
import type { OwnClinic, OwnDoctor } from "@/types/providers";
import type { Api } from "./api";

export function getApplications(api: Api): Promise<Schemas["Applications"]> {
    return api.get("/applications");
}

export function submitClinicApplication(api: Api, body: Schemas["ClinicApplication"]): Promise<OwnClinic> {
    return api.put("/applications/clinic", { body });
}

export function submitDoctorApplication(api: Api, body: Schemas["DoctorApplication"]): Promise<OwnDoctor> {
    return api.put("/applications/doctor", { body });
}

export function getOwnClinic(api: Api): Promise<OwnClinic> {
    return api.get("/clinic/profile");
}

export function updateOwnClinic(api: Api, body: Schemas["ClinicChanges"]): Promise<OwnClinic> {
    return api.patch("/clinic/profile", { body });
}

export function getOwnDoctor(api: Api): Promise<OwnDoctor> {
    return api.get("/doctor/profile");
}

export function updateOwnDoctor(api: Api, body: Schemas["DoctorChanges"]): Promise<OwnDoctor> {
    return api.patch("/doctor/profile", { body });
}

export function submitIdentityChange(api: Api, body: Schemas["DoctorIdentity"]): Promise<OwnDoctor> {
    return api.put("/doctor/identity-change", { body });
}
