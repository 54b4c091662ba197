import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { Schemas } from "@/types/api";

interface ArticleRowProps {
    article: Schemas["ArticleSummary"];
    /** Shown in place of the summary. */
    status?: ReactNode;
    /** Draws the cover at full width above the text. */
    isFeatured?: boolean;
    onPress(): void;
}

export function ArticleRow({ article, status, isFeatured, onPress }: ArticleRowProps): ReactNode {
    const cover = { photoKey: article.photoKey, isPrivate: article.publishedAt === null };
    const texts = (
        <>
            <AppText variant={isFeatured ? "title3" : "subhead"} weight={600} numberOfLines={3}>
                {article.title}
            </AppText>
            {status ?? (
                <AppText variant="footnote" color="labelSecondary" numberOfLines={2}>
                    {article.summary}
                </AppText>
            )}
        </>
    );
    if (isFeatured) {
        return (
            <Touchable onPress={onPress} className="overflow-hidden rounded-card bg-surface">
                <RemotePhoto {...cover} displayWidth={400} className="aspect-[16/9]" />
                <View className="gap-1 p-3.5">{texts}</View>
            </Touchable>
        );
    }
    return (
        <Touchable onPress={onPress} className="flex-row items-center gap-3 rounded-card bg-surface p-2.5 pr-3.5">
            <RemotePhoto {...cover} displayWidth={140} className="h-[88px] w-[88px] rounded-notice" />
            <View className="flex-1 gap-1">{texts}</View>
        </Touchable>
    );
}
