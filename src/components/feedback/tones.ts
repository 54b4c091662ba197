import type { ColorName } from "@/theme/tokens";

/** Info means action or verified; success, protection or best value; warning, risk. */
export type Tone = "info" | "success" | "warning" | "danger" | "neutral" | "overlay";

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
    info: { background: "tintSoft", foreground: "tint" },
    success: { background: "successSoft", foreground: "success" },
    warning: { background: "warningSoft", foreground: "warning" },
    danger: { background: "dangerSoft", foreground: "danger" },
    neutral: { background: "fill", foreground: "labelSecondary" },
    overlay: { background: "scrim", foreground: "onTint" },
};
