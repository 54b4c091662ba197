import { useEffect, useImperativeHandle, type Ref } from "react";
import { View } from "react-native";

const GRANTED = { granted: true, canAskAgain: true, status: "granted" };

export const Camera = { requestCameraPermissionsAsync: jest.fn(async () => GRANTED) };

export const useCameraPermissions = jest.fn(() => [GRANTED, Camera.requestCameraPermissionsAsync]);

export function CameraView({ ref, onCameraReady, ...props }: { ref?: Ref<object>; onCameraReady?: () => void }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: "file:///cache/camera.jpg" }) }));
    useEffect(() => onCameraReady?.(), [onCameraReady]);
    return <View testID="camera" {...props} />;
}
