import { Portal } from "@gorhom/portal";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useId, useState, type ReactNode } from "react";
import { BackHandler, Keyboard, type TextInputProps } from "react-native";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useLastDefined } from "@/hooks/useLastDefined";
import { useServices } from "@/hooks/useServices";
import { registerOpenSheet } from "@/stores/sheets";
import { SheetPanel, SLIDE_DURATION_MS, type SheetProps } from "./SheetPanel";

export function SheetTextInput(props: TextInputProps): ReactNode {
    const { adapters } = useServices();
    return <adapters.SheetTextInput {...props} />;
}

/** Returns a key that is unique to each opening, and undefined from `SLIDE_DURATION_MS` after closing. */
function usePanelKey(isOpen: boolean): string | undefined {
    const sheetId = useId();
    const wasOpen = useDebouncedValue(isOpen, SLIDE_DURATION_MS);
    const [previous, setPrevious] = useState({ isOpen, openCount: 0 });
    if (isOpen !== previous.isOpen) setPrevious({ isOpen, openCount: previous.openCount + Number(isOpen) });
    return isOpen || wasOpen ? `${sheetId}-${previous.openCount}` : undefined;
}

/**
 * A bottom sheet that keeps its last title and content while it slides out. Android back and navigation close it.
 *
 * `isOpen` alone decides whether it is mounted. The library's BottomSheetModal unmounts in an animation callback, and
 * stays mounted if a hiding keyboard cancels the animation, or if a render is pending when the callback runs.
 */
export function Sheet(props: SheetProps): ReactNode {
    const { isOpen, onClose } = props;
    const navigation = useContext(NavigationContext);
    const panelKey = usePanelKey(isOpen);
    const lastOpenProps = useLastDefined(isOpen ? props : undefined);
    const requestClose = useEffectEvent(onClose);

    useEffect(() => {
        if (!isOpen) return;
        Keyboard.dismiss();
        return registerOpenSheet();
    }, [isOpen]);

    useEffect(() => {
        if (!isOpen) return;
        const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
            requestClose();
            return true;
        });
        const unsubscribeBlur = navigation?.addListener("blur", () => requestClose());
        return () => {
            backSubscription.remove();
            unsubscribeBlur?.();
        };
    }, [isOpen, navigation]);

    if (!panelKey || !lastOpenProps) return null;
    return (
        <Portal key={panelKey}>
            {/* SheetHost renders the portals' children as one keyed list, outside the screen's navigation context. */}
            <NavigationContext key={panelKey} value={navigation}>
                <SheetPanel {...lastOpenProps} isOpen={isOpen} />
            </NavigationContext>
        </Portal>
    );
}
