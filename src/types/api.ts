import type { components, paths } from "@/services/api-schema.generated";

export type Schemas = components["schemas"];

export type Paths = paths;

export type User = Schemas["User"];

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}
