import type { ReactNode } from "react";
import { AppText, type AppTextProps } from "@/components/text/AppText";

/** The line above a form control. Set `aria-hidden` if the control has the same text as its own label. */
export function FieldLabel(props: Pick<AppTextProps, "aria-hidden" | "children">): ReactNode {
    return <AppText variant="footnote" weight={500} color="labelSecondary" className="px-3.5" {...props} />;
}
