import type { ReactNode } from "react";
import { AppText } from "./AppText";

/** The small heading above a card on a grouped screen. */
export function GroupLabel({ children }: { children: string }): ReactNode {
    return (
        <AppText variant="footnote" weight={500} color="labelSecondary" role="heading" className="-mb-1 mt-1.5 px-3.5">
            {children}
        </AppText>
    );
}
