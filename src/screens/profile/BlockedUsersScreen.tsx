import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { ListRow } from "@/components/layout/ListRow";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Avatar } from "@/components/photo/Avatar";
import { useBlockedUsers, useSetBlocked } from "@/hooks/useBlocks";

export function BlockedUsersScreen(): ReactNode {
    const { t } = useTranslation("profile");
    const blockedUsers = useBlockedUsers();
    const setBlocked = useSetBlocked();
    return (
        <Screen title={t("blocked.title")}>
            <PagedList
                query={blockedUsers}
                layout="grouped"
                skeleton={<ListRowsSkeleton leading="avatar" rowCount={3} />}
                empty={
                    <EmptyState artworkName="skincare" title={t("blocked.emptyTitle")} text={t("blocked.emptyText")} />
                }
                renderItem={({ id, nickname, avatarKey }) => (
                    <ListRow
                        label={nickname}
                        leading={<Avatar name={nickname} photoKey={avatarKey} />}
                        trailing={
                            <Button
                                variant="tinted"
                                size="medium"
                                label={t("blocked.unblock")}
                                accessibilityLabel={`${t("blocked.unblock")}: ${nickname}`}
                                onPress={() => setBlocked.mutate({ userId: id, isBlocked: false })}
                            />
                        }
                    />
                )}
            />
        </Screen>
    );
}
