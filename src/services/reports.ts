import type { Schemas } from "@/types/api";
import type { Api } from "./api";

export function createReport(api: Api, body: Schemas["ReportInput"]): Promise<void> {
    return api.post("/reports", { body });
}
