import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { PhotoImage } from "@/components/photo/PhotoImage";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useColors } from "@/theme/useColors";
import type { FaceAnalysis } from "@/types/face";
import { getFaceFraming } from "@/utils/faceFraming";

interface LandmarkPhotoProps {
    analysis: FaceAnalysis;
    showsLandmarks?: boolean;
}

/** The analysed photo, framed on the face. It fills its parent. */
export function LandmarkPhoto({ analysis, showsLandmarks = true }: LandmarkPhotoProps): ReactNode {
    const { photoKey, photoUri, photoWidth, photoHeight } = analysis;
    const colors = useColors();
    const [frame, handleLayout] = useLayoutSize();
    const {
        x: left,
        y: top,
        width,
        height,
    } = getFaceFraming(photoWidth / photoHeight, analysis.contours.flat(), frame);
    const contours = analysis.contours.map((contour) =>
        contour.map(({ x, y }) => ({ x: left + x * width, y: top + y * height })),
    );
    return (
        <View className="absolute inset-0 overflow-hidden bg-fillStrong" onLayout={handleLayout}>
            {frame.width > 0 && (
                <View className="absolute" style={{ left, top, width, height }}>
                    <PhotoImage photo={{ photoKey, uri: photoUri }} displayWidth={width} />
                </View>
            )}
            {frame.width > 0 && showsLandmarks && (
                <Svg {...frame} style={StyleSheet.absoluteFill} aria-hidden>
                    {contours.map((contour, index) => (
                        <Polyline
                            key={index}
                            points={contour.map(({ x, y }) => `${x},${y}`).join(" ")}
                            fill="none"
                            stroke={colors.onTint}
                            strokeWidth={0.8}
                            opacity={0.85}
                        />
                    ))}
                    {contours.flat().map(({ x, y }, index) => (
                        <Circle
                            key={index}
                            cx={x}
                            cy={y}
                            r={2}
                            fill={colors.tintFill}
                            stroke={colors.onTint}
                            strokeWidth={1}
                        />
                    ))}
                </Svg>
            )}
        </View>
    );
}
