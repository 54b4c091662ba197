import Constants from "expo-constants";
import gcoord from "gcoord";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";
import type { PinMapProps } from "./types";

const REGION_SPAN_DEGREES = 0.01;

/** The Android map crashes without an API key. */
export function isMapAvailable(): boolean {
    return Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

export function NativePinMap({ lat, lng }: PinMapProps): ReactNode {
    // Map tiles of mainland China use GCJ-02.
    const [longitude, latitude] = gcoord.transform([lng, lat], gcoord.WGS84, gcoord.GCJ02);
    return (
        <MapView
            style={StyleSheet.absoluteFill}
            liteMode
            pointerEvents="none"
            toolbarEnabled={false}
            region={{ latitude, longitude, latitudeDelta: REGION_SPAN_DEGREES, longitudeDelta: REGION_SPAN_DEGREES }}
        >
            <Marker coordinate={{ latitude, longitude }} />
        </MapView>
    );
}
