import { AccessibilityInfo, Platform } from "react-native";
import { toast as sonnerToast } from "sonner-native";

type ShowToast = typeof sonnerToast.success;

/** A toast is a live region on Android. iOS has none, so VoiceOver needs an explicit announcement. */
function addAnnouncement(showToast: ShowToast): ShowToast {
    return (message, options) => {
        if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
        return showToast(message, options);
    };
}

export const toast = {
    success: addAnnouncement(sonnerToast.success),
    info: addAnnouncement(sonnerToast.info),
    warning: addAnnouncement(sonnerToast.warning),
    error: addAnnouncement(sonnerToast.error),
    dismiss: sonnerToast.dismiss,
};
