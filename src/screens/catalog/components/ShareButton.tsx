import { setStringAsync } from "expo-clipboard";
import { createURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { toast } from "@/utils/toast";

/** Shares the deep link to `path`. Where the share sheet cannot open, it copies the link. */
export function ShareButton({ title, path }: { title: string; path: string }): ReactNode {
    const { t } = useTranslation(["catalog", "common"]);

    async function shareLink(): Promise<void> {
        const url = createURL(path);
        try {
            await Share.share({ title, message: `${title}\n${url}` });
        } catch {
            await setStringAsync(url);
            toast.success(t("linkCopied"));
        }
    }

    return <IconButton icon="share-outline" label={t("common:actions.share")} onPress={shareLink} />;
}
