import { useFocusEffect } from "@react-navigation/native";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { getHome } from "@/services/catalog";
import type { Home } from "@/types/catalog";
import { useServices } from "./useServices";

const homeKeys = { byCity: (cityCode: string) => ["home", cityCode] as const };

export function useHome(cityCode: string): UseQueryResult<Home> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const homeQuery = useQuery({ queryKey: homeKeys.byCity(cityCode), queryFn: () => getHome(api, cityCode) });

    // A tab stays mounted, so stale content is refetched on focus instead of on mount.
    useFocusEffect(
        useCallback(() => {
            void queryClient.refetchQueries(
                { queryKey: homeKeys.byCity(cityCode), stale: true },
                { cancelRefetch: false },
            );
        }, [queryClient, cityCode]),
    );
    return homeQuery;
}
