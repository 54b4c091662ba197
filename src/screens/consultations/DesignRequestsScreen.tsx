import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useDesignRequests } from "@/hooks/useDesignRequests";
import type { ScreenProps } from "@/navigation/types";
import { DesignRequestCard } from "./components/DesignRequestCard";

export function DesignRequestsScreen({ navigation }: ScreenProps<"DesignRequests">): ReactNode {
    const { t } = useTranslation("consultations");
    const newRequestAction = { label: t("design.start"), onPress: () => navigation.navigate("DesignRequestForm") };
    return (
        <Screen title={t("design.myRequests")} headerRight={<IconButton icon="add" {...newRequestAction} />}>
            <PagedList
                query={useDesignRequests()}
                renderItem={(request) => <DesignRequestCard request={request} />}
                empty={
                    <EmptyState
                        artworkName="proportions"
                        title={t("request.emptyTitle")}
                        text={t("request.emptyText")}
                        action={newRequestAction}
                    />
                }
            />
        </Screen>
    );
}
