import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { Checkbox } from "@/components/input/Checkbox";
import { ActionBar } from "@/components/layout/ActionBar";
import { ListGroup } from "@/components/layout/ListGroup";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useSignedInUser } from "@/hooks/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useDeleteAccount } from "@/hooks/useProfile";
import { ExportRow } from "./components/ExportRow";
import { TopicList, type Topic } from "./components/TopicList";

export function DeleteAccountScreen(): ReactNode {
    const { t } = useTranslation("profile");
    const { role } = useSignedInUser();
    const [isAcknowledged, setIsAcknowledged] = useState(false);
    const isOnline = useIsOnline();
    const deleteAccount = useDeleteAccount();

    const consequences = t("deletion.consequences", { returnObjects: true });
    const topics: Topic[] = [
        { icon: "trash", color: "coral", ...consequences.content },
        { icon: "card", color: "green", ...consequences.orders },
        { icon: "archive", color: "gray", ...consequences.records },
    ];
    if (role === "doctor" || role === "clinic")
        topics.unshift({ icon: "business", color: "teal", ...consequences.provider });

    return (
        <Screen
            title={t("deletion.title")}
            footer={
                <ActionBar>
                    <View className="flex-1 gap-2.5">
                        <Checkbox
                            label={t("deletion.acknowledgement")}
                            isChecked={isAcknowledged}
                            onChange={setIsAcknowledged}
                        />
                        <Button
                            variant="destructive"
                            label={t("deletion.action")}
                            disabled={!isAcknowledged || !isOnline}
                            isLoading={deleteAccount.isPending}
                            onPress={deleteAccount.mutate}
                        />
                    </View>
                </ActionBar>
            }
        >
            <ScrollContent>
                <Notice tone="warning" lead={t("deletion.lead")} text={t("deletion.text")} />
                <TopicList topics={topics} />
                <ListGroup>
                    <ExportRow />
                </ListGroup>
            </ScrollContent>
        </Screen>
    );
}
