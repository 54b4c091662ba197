import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { useDesignRequests } from "@/hooks/useDesignRequests";
import type { ScreenProps } from "@/navigation/types";
import { DesignRequestList } from "./components/DesignRequestList";

export function DesignRequestsScreen({ navigation }: ScreenProps<"DesignRequests">): ReactNode {
    const { t } = useTranslation("consultations");
    const newRequestAction = { label: t("request.start"), onPress: () => navigation.navigate("DesignRequestForm") };
    return (
        <Screen title={t("request.myRequests")} headerRight={<IconButton icon="add" {...newRequestAction} />}>
            <DesignRequestList
                query={useDesignRequests()}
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
