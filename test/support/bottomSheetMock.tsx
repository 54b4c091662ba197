import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";

interface ModalProps {
    ref: Ref<object>;
    onDismiss(): void;
    children: ReactNode;
}

/** The library's own mock always renders a modal's content; this one renders it only while presented. */
function BottomSheetModal({ ref, onDismiss, children }: ModalProps) {
    const [isPresented, setIsPresented] = useState(false);
    useImperativeHandle(ref, () => ({
        present: () => setIsPresented(true),
        dismiss() {
            setIsPresented(false);
            onDismiss();
        },
    }));
    return isPresented ? children : null;
}

module.exports = { ...jest.requireActual("@gorhom/bottom-sheet/mock"), BottomSheetModal };
