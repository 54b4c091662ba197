import { Portal, PortalProvider } from "@gorhom/portal";
import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";

interface ModalProps {
    ref: Ref<object>;
    onChange(index: number): void;
    onDismiss(): void;
    children: ReactNode;
}

/** The library's own mock always renders a modal's content in place; this one uses a portal, and only while presented. */
function BottomSheetModal({ ref, onChange, onDismiss, children }: ModalProps) {
    const [isPresented, setIsPresented] = useState(false);
    useImperativeHandle(ref, () => ({
        present() {
            setIsPresented(true);
            onChange(0);
        },
        dismiss() {
            setIsPresented(false);
            onDismiss();
        },
    }));
    return isPresented ? <Portal>{children}</Portal> : null;
}

module.exports = {
    ...jest.requireActual("@gorhom/bottom-sheet/mock"),
    BottomSheetModal,
    BottomSheetModalProvider: PortalProvider,
};
