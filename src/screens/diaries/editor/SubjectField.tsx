import { useState, type ReactNode } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldMessage } from "@/components/input/FieldMessage";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import type { DraftSubject, DraftValues } from "@/types/diaryDraft";
import { hasDraftContent } from "@/utils/diaryDraft";
import { joinDetails } from "@/utils/text";
import { TreatmentThumbnail } from "../components/TreatmentThumbnail";
import { SubjectSheet } from "./SubjectSheet";

/** The subject of a submitted diary is fixed. */
export function SubjectField({ form, isFixed }: { form: UseFormReturn<DraftValues>; isFixed: boolean }): ReactNode {
    const { t } = useTranslation("diaries");
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { field, fieldState } = useController({ control: form.control, name: "subject" });
    const subject = field.value;
    const isVerified = subject.orderId !== "";
    const openSheet = (): void => setIsSheetOpen(true);

    function selectSubject(selectedSubject: DraftSubject, dayNumber?: number): void {
        field.onChange(selectedSubject);
        const isUntouched = !hasDraftContent(form.getValues()) && !form.getFieldState("entries.0.dayNumber").isDirty;
        if (dayNumber !== undefined && isUntouched) form.setValue("entries.0.dayNumber", String(dayNumber));
        setIsSheetOpen(false);
    }

    return (
        <View className="gap-1">
            <ListGroup>
                {subject.treatmentId ? (
                    <ListRow
                        label={subject.title}
                        detail={joinDetails(
                            t(isVerified ? "verified" : "unverified"),
                            subject.detail || t("editor.withoutOrder"),
                        )}
                        leading={<TreatmentThumbnail photoKey={subject.photoKey} />}
                        onPress={isFixed ? undefined : openSheet}
                    />
                ) : (
                    <ListRow
                        label={t("editor.chooseSubject")}
                        labelColor="tint"
                        detail={t("editor.chooseSubjectDetail")}
                        icon="receipt"
                        onPress={openSheet}
                    />
                )}
            </ListGroup>
            <FieldMessage
                error={fieldState.error?.message}
                hint={isVerified && !isFixed ? t("editor.orderDisclosure") : undefined}
            />
            <SubjectSheet
                subject={subject}
                isOpen={isSheetOpen}
                onSelect={selectSubject}
                onClose={() => setIsSheetOpen(false)}
            />
        </View>
    );
}
