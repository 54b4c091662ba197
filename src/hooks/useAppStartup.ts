import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { watchConnectivity } from "@/services/connectivity";
import { createServices, type AppOptions, type Services } from "@/services/createServices";
import { fontFiles } from "@/theme/typography";

/** Loads the bundled fonts and builds the services. Returns undefined until both are ready. */
export function useAppStartup({ adapters, apiUrl, SignInFooter }: AppOptions): Services | undefined {
    const [services, setServices] = useState<Services>();
    const { showBoundary } = useErrorBoundary();

    useEffect(() => watchConnectivity(apiUrl), [apiUrl]);

    useEffect(() => {
        Promise.all([
            createServices({ adapters, apiUrl, SignInFooter }),
            loadFonts({ ...fontFiles, ...Ionicons.font }),
        ]).then(([createdServices]) => setServices(createdServices), showBoundary);
    }, [adapters, apiUrl, SignInFooter, showBoundary]);

    return services;
}
