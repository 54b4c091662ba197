import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { Screen } from "@/components/layout/Screen";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { DiaryCollection } from "./components/DiaryCollection";
import { DiaryFilterBar, isFilterEmpty, type FeedFilter } from "./components/DiaryFilterBar";
import { useCanWriteDiary } from "./useCanWriteDiary";

export function DiaryFeedScreen(): ReactNode {
    const { t } = useTranslation("diaries");
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    const canWrite = useCanWriteDiary();
    const [filter, setFilter] = useState<FeedFilter>({});

    const headerRight = (
        <>
            <IconButton
                icon="search"
                label={t("feed.search")}
                onPress={() => navigation.navigate("Search", { category: filter.category })}
            />
            {canWrite && (
                <Button
                    size="medium"
                    icon="create-outline"
                    label={t("feed.write")}
                    onPress={() => requireAccount(() => navigation.navigate("DiaryEditor"))}
                    className="h-10"
                />
            )}
        </>
    );

    return (
        <Screen title={t("feed.title")} headerRight={headerRight}>
            <DiaryFilterBar hasVerifiedOption filter={filter} onChange={setFilter} />
            <DiaryCollection filter={filter} onClearFilter={isFilterEmpty(filter) ? undefined : () => setFilter({})} />
        </Screen>
    );
}
