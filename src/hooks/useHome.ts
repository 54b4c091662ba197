import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getHome } from "@/services/catalog";
import type { Home } from "@/types/catalog";
import { useServices } from "./useServices";

export const homeKeys = { byCity: (cityCode: string) => ["home", cityCode] as const };

export function useHome(cityCode: string): UseQueryResult<Home> {
    const { api } = useServices();
    return useQuery({ queryKey: homeKeys.byCity(cityCode), queryFn: () => getHome(api, cityCode) });
}
