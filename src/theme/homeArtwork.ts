import type { ImageProps } from "expo-image";
import type { Category } from "@/types/category";

export const categoryArtwork: Record<Category, ImageProps["source"]> = {
    eye: require("../../assets/artwork/category-eye.webp"),
    nose: require("../../assets/artwork/category-nose.webp"),
    skin: require("../../assets/artwork/category-skin.webp"),
    injectable: require("../../assets/artwork/category-injectable.webp"),
    body: require("../../assets/artwork/category-body.webp"),
    other: require("../../assets/artwork/category-other.webp"),
};

export const faceBannerColors = {
    light: { gradient: ["#E6EFFC", "#C6DAF8", "#E9D9E6"], ring: "#FFFFFFB3" },
    dark: { gradient: ["#12284A", "#1C4078", "#4E4A82"], ring: "#FFFFFF2E" },
} as const;
