import { useNavigation } from "@react-navigation/native";
import { useSessionStore } from "@/stores/session";

/** Returns a function that runs `action` at once for a signed-in user, and after sign-in for a guest. */
export function useRequireAccount(): (action?: () => void) => void {
    const navigation = useNavigation();
    return (action) => {
        if (useSessionStore.getState().session) return action?.();
        useSessionStore.setState({ pendingAction: action });
        navigation.navigate("SignIn");
    };
}
