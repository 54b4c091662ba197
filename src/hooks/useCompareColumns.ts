import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Api } from "@/services/api";
import { listClinics, listListings } from "@/services/catalog";
import type { CompareItem } from "@/stores/compare";
import type { Schemas } from "@/types/api";
import { useServices } from "./useServices";

/** The current data of a compared listing or clinic. For a clinic, `price` and `insured` summarize its listings. */
export interface ComparedRecord {
    id: string;
    clinic: Schemas["ClinicOverview"];
    listing?: Schemas["Listing"];
    price: number | null;
    insured: boolean;
}

/** `record` is null for an item that was withdrawn. */
export interface CompareColumn {
    item: CompareItem;
    record: ComparedRecord | null;
}

async function listRecords(api: Api, items: CompareItem[]): Promise<ComparedRecord[]> {
    const ids = items.map(({ id }) => id).join(",");
    if (items[0]?.kind === "clinic") {
        const { items: clinics } = await listClinics(api, { ids });
        return clinics.map((clinic) => ({ id: clinic.id, clinic, price: clinic.minPrice, insured: clinic.insured }));
    }
    const { items: listings } = await listListings(api, { ids });
    return listings.map((listing) => {
        const { id, clinic, priceCny, insured } = listing;
        return { id, clinic, listing, price: priceCny, insured };
    });
}

/** Reloads at each opening. Removing an item keeps the other columns on screen, also offline. */
export function useCompareColumns(items: CompareItem[]): UseQueryResult<CompareColumn[]> {
    const { api } = useServices();
    const itemIds = items.map(({ id }) => id);
    return useQuery({
        queryKey: ["compare", itemIds],
        async queryFn(): Promise<CompareColumn[]> {
            const records = await listRecords(api, items);
            return items.map((item) => ({ item, record: records.find(({ id }) => id === item.id) ?? null }));
        },
        select: (columns) => columns.filter(({ item }) => itemIds.includes(item.id)),
        placeholderData: keepPreviousData,
        staleTime: 0,
    });
}
