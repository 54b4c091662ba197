import type { ReactNode } from "react";
import { AppText } from "@/components/text/AppText";

/** The line below a form control. Its height is reserved, so an error does not move the form. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
    return (
        <AppText
            variant="caption1"
            color={error ? "danger" : "labelSecondary"}
            role={error ? "alert" : undefined}
            aria-live={error ? "polite" : undefined}
            className="min-h-4 px-3.5"
        >
            {error ?? hint}
        </AppText>
    );
}
