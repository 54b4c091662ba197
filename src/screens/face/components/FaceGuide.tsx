import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { useColors } from "@/theme/useColors";

const OUTLINE =
    "M0,-305C110,-305 195,-232 202,-100 205,-50 207,0 202,50 196,104 182,150 156,192 130,234 84,274 50,291 33,299 16,302 0,302" +
    "C-16,302 -33,299 -50,291 -84,274 -130,234 -156,192 -182,150 -196,104 -202,50 -207,0 -205,-50 -202,-100 -195,-232 -110,-305 0,-305Z";
const SURROUND = `M-400,-500H400V500H-400Z${OUTLINE}`;
const AXES = "M0,-290V290M-190,0H190";
const HALF_FEATURES =
    "M54,6C74,-20 124,-22 148,-2 124,20 80,20 54,6ZM46,-60C86,-72 132,-82 170,-56" +
    "M38,104C46,120 34,128 22,126Q10,134 0,134M0,176Q14,168 24,173L56,191C40,212 22,220 0,220";
const HALF_NECK = "M96,262C92,330 96,380 250,430";
const HALF_CORNERS = "M220,-360H250Q286,-360 286,-324V-294M220,370H250Q286,370 286,334V304";

/** The outline that the user fits their face into. It fills a 3:4 parent. */
export function FaceGuide(): ReactNode {
    const colors = useColors();
    return (
        <Svg viewBox="0 0 780 1040" style={StyleSheet.absoluteFill} aria-hidden>
            <G transform="translate(390 480) scale(1.2)">
                <Path d={SURROUND} fill={colors.scrim} fillRule="evenodd" opacity={0.55} />
                <G fill="none" stroke={colors.onTint} strokeLinecap="round" strokeLinejoin="round">
                    <Path d={OUTLINE} strokeWidth={3.4} />
                    <Path d={AXES} strokeWidth={1.4} strokeDasharray="3 10" opacity={0.5} />
                    {[1, -1].map((direction) => (
                        <G key={direction} transform={`scale(${direction} 1)`}>
                            <Path d={HALF_FEATURES} strokeWidth={2.2} opacity={0.7} />
                            <Path d={HALF_NECK} strokeWidth={2.2} opacity={0.45} />
                            <Path d={HALF_CORNERS} strokeWidth={5} />
                        </G>
                    ))}
                </G>
            </G>
        </Svg>
    );
}
