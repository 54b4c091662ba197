import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import type { Schemas } from "@/types/api";
import { EvidenceSection } from "../EvidenceSection";

export function ReportEvidence({ report: { content, description } }: { report: Schemas["Report"] }): ReactNode {
    const { t } = useTranslation("review");
    const navigation = useNavigation();
    const diaryId = content?.diaryId;
    return (
        <>
            <View className="rounded-notice bg-fill p-3">
                <EvidenceSection
                    label={t("report.content")}
                    text={content ? content.text : t("report.contentGone")}
                    photoKeys={content?.photoKeys}
                />
            </View>
            <EvidenceSection label={t("report.reporterNote")} text={description} />
            {diaryId ? (
                <Button
                    variant="tinted"
                    size="medium"
                    icon="book"
                    label={t("report.openDiary")}
                    onPress={() => navigation.navigate("DiaryDetail", { diaryId })}
                    className="self-start"
                />
            ) : null}
        </>
    );
}
