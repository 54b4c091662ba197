import * as Location from "expo-location";

// The test file calls jest.mock("expo-location").

export function mockLocationPermission({ isGranted }: { isGranted: boolean }) {
    const permission = { granted: isGranted } as Location.LocationPermissionResponse;
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
}

export function mockPosition(latitude: number, longitude: number) {
    mockLocationPermission({ isGranted: true });
    const position = { coords: { latitude, longitude } } as Location.LocationObject;
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(position);
}
