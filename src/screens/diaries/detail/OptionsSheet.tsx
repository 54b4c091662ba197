import type { ReactNode } from "react";
import type { IconName } from "@/components/icon/Icon";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";

export interface OptionMenu {
    title: string;
    options: { label: string; icon: IconName; isDestructive?: boolean; onPress(): void }[];
}

/** Open while `menu` is set. */
export function OptionsSheet({ menu, onClose }: { menu: OptionMenu | undefined; onClose(): void }): ReactNode {
    return (
        <Sheet title={menu?.title ?? ""} isOpen={menu !== undefined} onClose={onClose}>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                {menu?.options.map(({ label, icon, isDestructive, onPress }) => (
                    <ListRow
                        key={label}
                        label={label}
                        icon={icon}
                        iconColor={isDestructive ? "coral" : "tintFill"}
                        labelColor={isDestructive ? "danger" : undefined}
                        hasChevron={false}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </ListGroup>
        </Sheet>
    );
}
