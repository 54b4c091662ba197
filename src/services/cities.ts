import type { Schemas } from "@/types/api";
import type { Api } from "./api";

export async function listCities(api: Api): Promise<Schemas["City"][]> {
    return (await api.get("/cities")).items;
}
