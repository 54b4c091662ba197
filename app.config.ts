import type { ExpoConfig } from "expo/config";

const permissionTexts = {
    en: {
        NSCameraUsageDescription:
            "Mingyan uses the camera for your face analysis, diary and claim photos, and to scan redemption codes.",
        NSPhotoLibraryUsageDescription: "Mingyan uses only the photos that you pick.",
        NSLocationWhenInUseUsageDescription:
            "Mingyan uses your location to find your city and show distances. It never leaves your phone.",
    },
    zh: {
        NSCameraUsageDescription: "明颜使用相机拍摄面部分析、日记和理赔照片，以及扫描核销码。",
        NSPhotoLibraryUsageDescription: "明颜只会使用你选择的照片。",
        NSLocationWhenInUseUsageDescription: "明颜使用你的位置确定所在城市并显示距离，位置不会离开你的手机。",
    },
};

const androidMapsKey = process.env.ANDROID_MAPS_KEY;

/** `assetDirectory` is relative to the entry's project root. An absolute path would be embedded in the release. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
    return {
        name: "Mingyan",
        slug: "mingyan",
        scheme: "mingyan",
        version: "1.1.0",
        platforms: ["ios", "android"],
        orientation: "portrait",
        userInterfaceStyle: "automatic",
        icon: `${assetDirectory}/icon.png`,
        locales: {
            en: { ios: { CFBundleDisplayName: "Mingyan", ...permissionTexts.en }, android: { app_name: "Mingyan" } },
            "zh-Hans": { ios: { CFBundleDisplayName: "明颜", ...permissionTexts.zh }, android: { app_name: "明颜" } },
        },
        ios: { bundleIdentifier: "cn.mingyan.app", supportsTablet: true, config: { usesNonExemptEncryption: false } },
        android: {
            package: "cn.mingyan.app",
            allowBackup: false,
            adaptiveIcon: { foregroundImage: `${assetDirectory}/adaptive-icon.png`, backgroundColor: "#0A62D6" },
            blockedPermissions: [
                "android.permission.ACCESS_FINE_LOCATION",
                "android.permission.READ_EXTERNAL_STORAGE",
                "android.permission.RECORD_AUDIO",
                "android.permission.SYSTEM_ALERT_WINDOW",
                "android.permission.WRITE_EXTERNAL_STORAGE",
            ],
        },
        plugins: [
            "expo-sqlite",
            "@react-native-community/datetimepicker",
            ["expo-localization", { supportedLocales: ["en", "zh-Hans"] }],
            ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
            [
                "expo-camera",
                {
                    cameraPermission: permissionTexts.en.NSCameraUsageDescription,
                    microphonePermission: false,
                    recordAudioAndroid: false,
                },
            ],
            [
                "expo-image-picker",
                {
                    cameraPermission: permissionTexts.en.NSCameraUsageDescription,
                    photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
                    microphonePermission: false,
                },
            ],
            [
                "expo-location",
                {
                    locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
                    locationAlwaysAndWhenInUsePermission: false,
                    locationAlwaysPermission: false,
                    motionUsagePermission: false,
                },
            ],
            ["react-native-maps", { androidGoogleMapsApiKey: androidMapsKey }],
            [
                "expo-splash-screen",
                {
                    image: `${assetDirectory}/splash-icon.png`,
                    imageWidth: 120,
                    backgroundColor: "#FFFFFF",
                    dark: { backgroundColor: "#000000" },
                },
            ],
        ],
        extra: { apiUrl: process.env.API_URL, hasAndroidMapsKey: Boolean(androidMapsKey) },
    };
}

export default createAppConfig("./assets");
