import { useRef, type ReactNode } from "react";
import type { IconName } from "@/components/icon/Icon";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { useLastDefined } from "@/hooks/useLastDefined";

export interface OptionMenu {
    title: string;
    options: { label: string; icon: IconName; isDestructive?: boolean; onPress(): void }[];
}

/** Open while `menu` is set. A chosen option runs once the sheet has closed, since it may open another sheet. */
export function OptionsSheet({ menu, onClose }: { menu: OptionMenu | undefined; onClose(): void }): ReactNode {
    const shownMenu = useLastDefined(menu);
    const pendingAction = useRef<() => void>(undefined);

    function handleClose(): void {
        onClose();
        pendingAction.current?.();
        pendingAction.current = undefined;
    }

    return (
        <Sheet title={shownMenu?.title ?? ""} isOpen={menu !== undefined} onClose={handleClose}>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                {shownMenu?.options.map(({ label, icon, isDestructive, onPress }) => (
                    <ListRow
                        key={label}
                        label={label}
                        icon={icon}
                        iconColor={isDestructive ? "coral" : "tintFill"}
                        labelColor={isDestructive ? "danger" : undefined}
                        hasChevron={false}
                        onPress={() => {
                            pendingAction.current = onPress;
                            onClose();
                        }}
                    />
                ))}
            </ListGroup>
        </Sheet>
    );
}
