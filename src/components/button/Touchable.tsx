import { useState, type ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> {
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
    /** Full-width rows fade only. */
    feedback?: "scale" | "fade";
}

const FADED_STYLE: ViewStyle = { opacity: 0.6 };
const SCALED_STYLE: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.97 }] };

/** The base of every control: a button role by default, and visible feedback while pressed. */
export function Touchable({ style, feedback = "scale", ...pressableProps }: TouchableProps): ReactNode {
    const [isPressed, setIsPressed] = useState(false);
    const pressedStyle = useReducedMotion() || feedback === "fade" ? FADED_STYLE : SCALED_STYLE;
    return (
        <Pressable
            role="button"
            {...pressableProps}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={[style, isPressed && pressedStyle]}
        />
    );
}
