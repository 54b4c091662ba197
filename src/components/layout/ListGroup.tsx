import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Separator } from "./Separator";

/** Separator inset that aligns with the label of a row that has an icon tile. */
export const ICON_ROW_INSET = 56;

/** A card of rows divided by hairlines. */
export function ListGroup({
    children,
    separatorInset = 14,
}: {
    children: ReactNode;
    separatorInset?: number;
}): ReactNode {
    return (
        <View className="overflow-hidden rounded-card bg-surface">
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Separator inset={separatorInset} />}
                        {row}
                    </Fragment>
                ))}
        </View>
    );
}
