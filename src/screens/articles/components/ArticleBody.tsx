import { useMemo, type ReactNode } from "react";
import { View, type TextStyle } from "react-native";
import Markdown, { MarkdownIt, type RenderRules } from "react-native-markdown-display";
import { AppText } from "@/components/text/AppText";
import { radii, type Colors } from "@/theme/tokens";
import { getTextStyle } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

/** Only these constructs are parsed. Links, images and HTML stay inert text even if the server were to send them. */
const parser = MarkdownIt("zero").enable(["heading", "list", "blockquote", "emphasis", "escape", "newline"]);

const HEADING_RULE_NAMES = ["heading1", "heading2", "heading3", "heading4", "heading5", "heading6"];

const rules: RenderRules = {
    ...Object.fromEntries(
        HEADING_RULE_NAMES.map((ruleName): [string, RenderRules[string]] => [
            ruleName,
            (node, children) => (
                <View key={node.key} accessible role="heading" className="mt-4">
                    {children}
                </View>
            ),
        ]),
    ),
    textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
};

function createStyles(colors: Colors): Record<string, TextStyle> {
    const { fontFamily, fontWeight } = getTextStyle("body", 600);
    const listMarker = { marginLeft: 0, marginRight: 6, minWidth: 16 };
    return {
        body: { ...getTextStyle("body"), lineHeight: 27, color: colors.label },
        ...Object.fromEntries(HEADING_RULE_NAMES.map((ruleName) => [ruleName, getTextStyle("title3")])),
        strong: { fontFamily, fontWeight },
        paragraph: { marginTop: 6, marginBottom: 6 },
        list_item: { marginVertical: 3 },
        bullet_list_icon: listMarker,
        ordered_list_icon: listMarker,
        blockquote: {
            ...getTextStyle("subhead"),
            lineHeight: 22,
            backgroundColor: colors.tintSoft,
            borderRadius: radii.notice,
            borderLeftWidth: 0,
            marginLeft: 0,
            marginTop: 14,
            paddingHorizontal: 14,
            paddingVertical: 6,
        },
    };
}

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
    const colors = useColors();
    const styles = useMemo(() => createStyles(colors), [colors]);
    return (
        <Markdown markdownit={parser} rules={rules} style={styles}>
            {markdown}
        </Markdown>
    );
}
