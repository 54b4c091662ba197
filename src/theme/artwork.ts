import type { ImageProps } from "expo-image";

export const artwork = {
    appIcon: require("../../assets/splash-icon.png"),
    profile: require("../../assets/artwork/hero-profile-cutout.webp"),
    recovery: require("../../assets/artwork/lifestyle-recovery.webp"),
    skincare: require("../../assets/artwork/lifestyle-skincare.webp"),
    clinic: require("../../assets/artwork/clinic-lobby.webp"),
    consultation: require("../../assets/artwork/clinic-consultation-room.webp"),
    checklist: require("../../assets/artwork/article-safety-checklist.webp"),
    proportions: require("../../assets/artwork/article-facial-proportions.webp"),
} satisfies Record<string, ImageProps["source"]>;

export type ArtworkName = keyof typeof artwork;
