import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { updateAccount } from "@/services/account";
import { listCities } from "@/services/cities";
import { useCityStore, type StoredCity } from "@/stores/city";
import type { Schemas } from "@/types/api";
import { useUser } from "./useAccount";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";

const DEFAULT_CITY: StoredCity = { code: "310000", nameZh: "上海", nameEn: "Shanghai" };

const cityKeys = { list: ["cities"] as const };

export function useCities({ enabled = true } = {}): UseQueryResult<Schemas["City"][]> {
    const { api } = useServices();
    return useQuery({ queryKey: cityKeys.list, queryFn: () => listCities(api), enabled });
}

/** Returns a function that gives a city's name in the current language. */
export function useCityName(): (city: StoredCity) => string {
    const { i18n } = useTranslation();
    return (city) => (i18n.language === "zh" ? city.nameZh : city.nameEn);
}

/** The city that scopes clinics and prices: the one chosen on this phone, or Shanghai. */
export function useCity(): StoredCity & { name: string } {
    const city = useCityStore((state) => state.city) ?? DEFAULT_CITY;
    const getCityName = useCityName();
    return { ...city, name: getCityName(city) };
}

export function selectCity({ code, nameZh, nameEn }: StoredCity): void {
    useCityStore.setState({ city: { code, nameZh, nameEn } });
}

/** Copies the phone's choice to the account, or the account's city to a phone that has no choice yet. */
export function useCitySync(): void {
    const { api, sessionService } = useServices();
    const isOnline = useIsOnline();
    const accountCityCode = useUser()?.cityCode;
    const chosenCityCode = useCityStore((state) => state.city?.code);
    const needsAccountCity = chosenCityCode === undefined && accountCityCode !== DEFAULT_CITY.code;
    const accountCity = useCities({ enabled: needsAccountCity }).data?.find(({ code }) => code === accountCityCode);

    useEffect(() => {
        if (needsAccountCity && accountCity) selectCity(accountCity);
    }, [needsAccountCity, accountCity]);

    useEffect(() => {
        if (!isOnline || chosenCityCode === undefined || chosenCityCode === accountCityCode) return;
        // A failure needs no message: the choice already applies here, and the next start or reconnection retries.
        updateAccount(api, { cityCode: chosenCityCode }).then(sessionService.updateUser, () => undefined);
    }, [api, sessionService, isOnline, chosenCityCode, accountCityCode]);
}
