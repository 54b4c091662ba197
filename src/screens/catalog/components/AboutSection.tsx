import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";

/** Renders nothing for an empty `text`. */
export function AboutSection({ text, footnote }: { text: string; footnote?: string }): ReactNode {
    const { t } = useTranslation("catalog");
    if (text === "") return null;
    return (
        <>
            <SectionHeader title={t("about")} />
            <Card className="gap-2">
                <AppText variant="subhead" style={{ lineHeight: 22 }}>
                    {text}
                </AppText>
                {footnote ? (
                    <AppText variant="footnote" color="labelSecondary">
                        {footnote}
                    </AppText>
                ) : null}
            </Card>
        </>
    );
}
