import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { clsx } from "clsx";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Button } from "@/components/button/Button";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { RowsSkeleton } from "@/components/feedback/Skeleton";
import { useBottomInset } from "@/hooks/useBottomInset";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { GUTTER } from "@/theme/tokens";
import { isPermanentError } from "@/utils/apiError";
import { Separator } from "./Separator";

/** A paged query whose `data` may be derived from the loaded items, such as sections. */
type ListQuery<Item> = Omit<PagedQuery<unknown>, "data"> & { data: Item[] | undefined };

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, "masonry" | "numColumns" | "getItemType"> {
    query: ListQuery<Item>;
    /** While this function keeps its identity, only a row whose item changed renders again. */
    renderItem(item: Item, index: number): ReactElement;
    /** Defaults to the item's `id`. */
    getKey?: (item: Item) => string;
    empty: ReactElement;
    skeleton?: ReactElement;
    header?: ReactElement;
    /** `grouped` draws the rows as one card, `separated` divides them with hairlines, `spaced` leaves a gap between cards. */
    layout?: "grouped" | "separated" | "spaced";
    paddingHorizontal?: number;
    /** Room for a floating bar. */
    extraBottomInset?: number;
}

interface RowProps<Item> extends Pick<PagedListProps<Item>, "renderItem" | "layout"> {
    item: Item;
    index: number;
    isLast: boolean;
}

function Row<Item>({ item, index, isLast, layout, renderItem }: RowProps<Item>): ReactNode {
    if (layout === "spaced") return <View className="pb-2.5">{renderItem(item, index)}</View>;
    const cardClassName = clsx(
        "overflow-hidden bg-surface",
        index === 0 && "rounded-t-card",
        isLast && "rounded-b-card",
    );
    return (
        <View className={layout === "grouped" ? cardClassName : undefined}>
            {index > 0 && <Separator inset={layout === "grouped" ? 14 : 0} />}
            {renderItem(item, index)}
        </View>
    );
}

// The assertion keeps the type parameter, which `memo` drops.
const MemoizedRow = memo(Row) as typeof Row;

function NextPageStatus<Item>({ query }: { query: ListQuery<Item> }): ReactNode {
    const { t } = useTranslation();
    if (query.isFetchingNextPage) return <ActivityIndicator accessibilityLabel={t("loading")} className="py-4" />;
    if (query.isFetchNextPageError)
        return <Button variant="plain" label={t("actions.retry")} onPress={query.fetchNextPage} />;
    return null;
}

/** An infinite list with pull to refresh and the loading, empty, error and offline states. */
export function PagedList<Item extends object>(props: PagedListProps<Item>): ReactNode {
    const {
        query,
        renderItem,
        getKey,
        empty,
        skeleton,
        header,
        layout = "spaced",
        paddingHorizontal = GUTTER,
        extraBottomInset = 0,
        ...listProps
    } = props;
    const paddingBottom = useBottomInset() + extraBottomInset;
    const refreshProps = usePullToRefresh(query.refetch);
    const items = isPermanentError(query.error) && !query.isFetchNextPageError ? [] : (query.data ?? []);

    function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
        const isLast = index === items.length - 1;
        return <MemoizedRow item={item} index={index} isLast={isLast} layout={layout} renderItem={renderItem} />;
    }

    return (
        <FlashList
            {...listProps}
            {...refreshProps}
            data={items}
            renderItem={renderRow}
            keyExtractor={getKey ?? ((item, index) => String("id" in item ? item.id : index))}
            onEndReached={() => {
                if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
            }}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal, paddingBottom }}
            ListHeaderComponent={header}
            ListEmptyComponent={
                <QueryBoundary query={query} skeleton={skeleton ?? <RowsSkeleton isPlain={layout === "separated"} />}>
                    {() => empty}
                </QueryBoundary>
            }
            ListFooterComponent={<NextPageStatus query={query} />}
        />
    );
}
