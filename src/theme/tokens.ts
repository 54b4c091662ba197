export const lightColors = {
    background: "#FFFFFF",
    grouped: "#F2F2F7",
    surface: "#FFFFFF",
    /** A card on the plain `background`. */
    surfaceSecondary: "#F2F2F7",
    /** The selected segment of a control on `fill`. */
    surfaceRaised: "#FFFFFF",
    surfaceTranslucent: "#FFFFFFEB",
    fill: "#EFEFF4",
    /** A control or skeleton that stays visible on `grouped`. */
    fillStrong: "#E4E4EA",
    separator: "#DEDEE4",
    label: "#12141A",
    labelSecondary: "#5F616B",
    tint: "#0A62D6",
    tintSoft: "#E8F1FD",
    tintFill: "#0A62D6",
    onTint: "#FFFFFF",
    success: "#14733E",
    successSoft: "#E5F5EB",
    warning: "#855000",
    warningSoft: "#FFF4E1",
    danger: "#C0262F",
    dangerSoft: "#FDEDED",
    /** Behind `onTint` text over an image. */
    scrim: "#12141AB3",
    // The remaining colours are for icons only.
    violet: "#7462D6",
    coral: "#D2694F",
    teal: "#1F8A8F",
    green: "#1E8E4E",
    gray: "#74747C",
    star: "#D98A00",
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
    ...lightColors,
    background: "#000000",
    grouped: "#000000",
    surface: "#1C1C1E",
    surfaceSecondary: "#1C1C1E",
    surfaceRaised: "#48484C",
    surfaceTranslucent: "#1C1C1EEB",
    fill: "#2C2C2E",
    fillStrong: "#2C2C2E",
    separator: "#38383C",
    label: "#F5F5F7",
    labelSecondary: "#ABABB4",
    tint: "#6AAEFF",
    tintSoft: "#12284A",
    tintFill: "#146CE0",
    success: "#5BD68A",
    successSoft: "#10301E",
    warning: "#FFC566",
    warningSoft: "#33260E",
    danger: "#FF8A86",
    dangerSoft: "#3D1718",
};

export const BRAND_GRADIENT = ["#0A62D6", "#0A45A8"] as const;

export const radii = { thumbnail: 10, notice: 14, image: 16, card: 20, code: 24, sheet: 28 };

export const shadows = {
    raised: { boxShadow: "0 6px 20px rgba(20, 32, 60, 0.07)" },
    floating: { boxShadow: "0 10px 30px rgba(20, 32, 60, 0.16)" },
};

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
export const TAB_BAR_HEIGHT = 62;
