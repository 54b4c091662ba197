import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { FormTextField } from "@/components/input/FormTextField";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { Sheet, SheetTextInput } from "@/components/layout/Sheet";
import { AppText } from "@/components/text/AppText";
import { useConfirmBlock } from "@/hooks/useConfirmBlock";
import { useCreateReport } from "@/hooks/useReports";
import type { Schemas } from "@/types/api";
import { createTextSchema } from "@/utils/formSchemas";
import { toast } from "@/utils/toast";

const REPORT_REASONS = ["advertising", "misleading", "privacy", "harassment", "explicit", "other"] as const;

const reportFormSchema = z.object({
    reason: z.enum(REPORT_REASONS),
    description: createTextSchema({ min: 0, max: 500 }),
});

export interface ReportTarget {
    type: Schemas["ReportInput"]["targetType"];
    id: string;
    /** When given, the sheet also offers to block this user. */
    author?: { id: string; nickname: string };
}

function ReportForm({ target, onClose }: { target: ReportTarget; onClose(): void }): ReactNode {
    const { t } = useTranslation("diaries");
    const createReport = useCreateReport();
    const confirmBlock = useConfirmBlock();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(reportFormSchema),
        defaultValues: { description: "" },
    });
    const { field: reasonField } = useController({ control, name: "reason" });
    const { author } = target;

    const submitReport = handleSubmit((values) =>
        createReport.mutate(
            { targetType: target.type, targetId: target.id, ...values },
            {
                onSuccess() {
                    toast.success(t("report.sent"));
                    onClose();
                },
            },
        ),
    );

    return (
        <>
            <AppText variant="footnote" color="labelSecondary">
                {t(target.type === "message" ? "report.messageNote" : "report.note")}
            </AppText>
            <View role="radiogroup" aria-label={t("report.reasonLabel")}>
                <ListGroup>
                    {REPORT_REASONS.map((reason) => (
                        <RadioRow
                            key={reason}
                            label={t(`report.reasons.${reason}`)}
                            isSelected={reasonField.value === reason}
                            onPress={() => reasonField.onChange(reason)}
                        />
                    ))}
                </ListGroup>
            </View>
            <FormTextField
                control={control}
                name="description"
                label={t("report.description")}
                InputComponent={SheetTextInput}
            />
            <Button
                label={t("report.send")}
                disabled={!reasonField.value}
                isLoading={createReport.isPending}
                onPress={submitReport}
            />
            {author && (
                <Button
                    variant="plain"
                    label={t("block.action", { nickname: author.nickname })}
                    onPress={() => confirmBlock(author, onClose)}
                />
            )}
        </>
    );
}

/** Reports a diary, a comment or a chat message. It is open while `target` is set, and requires a signed-in user. */
export function ReportSheet({ target, onClose }: { target: ReportTarget | undefined; onClose(): void }): ReactNode {
    const { t } = useTranslation("diaries");
    return (
        <Sheet title={t(`report.titles.${target?.type ?? "diary"}`)} isOpen={target !== undefined} onClose={onClose}>
            {target && <ReportForm key={target.id} target={target} onClose={onClose} />}
        </Sheet>
    );
}
