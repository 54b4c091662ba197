import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FaceConsentRow } from "@/components/face/FaceConsentRow";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useUser } from "@/hooks/useAccount";
import { ExportRow } from "./components/ExportRow";
import { TopicList } from "./components/TopicList";

export function PrivacyScreen(): ReactNode {
    const { t } = useTranslation("profile");
    const isSignedIn = useUser() !== undefined;
    const notice = t("privacy.notice", { returnObjects: true });
    const terms = t("privacy.terms", { returnObjects: true });
    return (
        <Screen title={t("privacy.title")}>
            <ScrollContent>
                {isSignedIn && (
                    <ListGroup separatorInset={ICON_ROW_INSET}>
                        <ExportRow />
                        <FaceConsentRow />
                    </ListGroup>
                )}
                <GroupLabel>{t("privacy.noticeLabel")}</GroupLabel>
                <TopicList
                    topics={[
                        { icon: "call", color: "green", ...notice.account },
                        { icon: "scan", color: "tintFill", ...notice.face },
                        { icon: "images", color: "coral", ...notice.photos },
                        { icon: "location", color: "teal", ...notice.location },
                        { icon: "receipt", color: "violet", ...notice.orders },
                        { icon: "trash", color: "gray", ...notice.rights },
                    ]}
                />
                <GroupLabel>{t("privacy.termsLabel")}</GroupLabel>
                <TopicList
                    topics={[
                        { icon: "medkit", color: "coral", ...terms.medical },
                        { icon: "card", color: "green", ...terms.purchases },
                        { icon: "book", color: "tintFill", ...terms.content },
                    ]}
                />
            </ScrollContent>
        </Screen>
    );
}
