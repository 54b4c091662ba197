import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { Notice } from "@/components/feedback/Notice";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useConfirm } from "@/hooks/useConfirm";
import { useConfirmDeleteDraft, useDraftStorage, useSubmitDraft } from "@/hooks/useDiaryDrafts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { DiaryDraft, DraftValues } from "@/types/diaryDraft";
import { ApiError } from "@/utils/apiError";
import { createDraftEntry, hasEntryContent, parseDayNumber } from "@/utils/diaryDraft";
import { toast } from "@/utils/toast";
import { createDraftSchema } from "./draftSchema";
import { EntryFields } from "./EntryFields";
import type { EntryPhotosProps } from "./EntryPhotos";
import { SubjectField } from "./SubjectField";
import { useDraftAutosave } from "./useDraftAutosave";

export function DiaryForm({ draft, rejectionReason }: { draft: DiaryDraft; rejectionReason?: string }): ReactNode {
    const { t } = useTranslation(["diaries", "common"]);
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const confirm = useConfirm();
    const confirmDeleteDraft = useConfirmDeleteDraft();
    const draftStorage = useDraftStorage();
    const [uploadStates, setUploadStates] = useState<EntryPhotosProps["uploadStates"]>({});
    const submission = useSubmitDraft((photoId, state) =>
        setUploadStates((states) => ({ ...states, [photoId]: state })),
    );
    const form = useForm<DraftValues>({
        resolver: zodResolver(createDraftSchema(draft.requiresLongEntry)),
        defaultValues: draft.values,
    });
    const entries = useFieldArray({ control: form.control, name: "entries", keyName: "fieldKey" });
    const saveState = useDraftAutosave(draft, form.subscribe);
    const allowLeaving = useUnsavedChangesGuard(saveState === "failed");

    /** An update returns to where it began; a new diary goes on to the list that shows its status. */
    function leaveEditor(): void {
        allowLeaving();
        navigation.dispatch(draft.diaryId ? StackActions.pop() : StackActions.popTo("MyDiaries"));
    }

    async function submitValues(values: DraftValues): Promise<void> {
        Keyboard.dismiss();
        try {
            await draftStorage.saveDraft({ ...draft, values });
            await draftStorage.patchDraft(draft.id, { isQueued: !isOnline, errorMessage: null });
        } catch {
            toast.error(t("editor.saveFailed"));
            return;
        }
        if (isOnline) return submission.mutate(draft.id, { onSuccess: leaveEditor });
        toast.info(t("editor.queued"));
        leaveEditor();
    }

    const submitForm = form.handleSubmit(
        submitValues,
        ({ subject }) => subject?.message && toast.error(subject.message),
    );

    function addEntry(): void {
        const dayNumbers = form.getValues("entries").map(({ dayNumber }) => parseDayNumber(dayNumber) ?? 0);
        entries.append(createDraftEntry(Math.max(...dayNumbers) + 1), { shouldFocus: false });
    }

    async function removeEntry(entryIndex: number): Promise<void> {
        const isConfirmed =
            !hasEntryContent(form.getValues(`entries.${entryIndex}`)) ||
            (await confirm({
                title: t("editor.removeEntryTitle"),
                confirmLabel: t("common:actions.delete"),
                isDestructive: true,
            }));
        if (isConfirmed) entries.remove(entryIndex);
    }

    async function deleteDraft(): Promise<void> {
        if (await confirmDeleteDraft(draft.id)) navigation.goBack();
    }

    const submissionMessage =
        submission.error instanceof ApiError ? submission.error.message : t("common:errors.unexpected");
    const footer = (
        <ActionBar>
            <View className="flex-1 gap-2.5">
                {saveState === "failed" && <Notice tone="danger" text={t("editor.saveFailed")} />}
                {submission.isError && <Notice tone="danger" lead={t("editor.failedLead")} text={submissionMessage} />}
                <Button
                    label={t(isOnline ? "editor.submit" : "editor.submitLater")}
                    isLoading={submission.isPending}
                    onPress={submitForm}
                />
            </View>
        </ActionBar>
    );

    return (
        <Screen
            isModal
            title={t(draft.diaryId ? "editor.updateTitle" : "editor.newTitle")}
            subtitle={saveState === "saved" ? t("editor.saved") : undefined}
            headerRight={
                saveState === "saved" && (
                    <IconButton
                        icon="trash-outline"
                        label={t("own.deleteDraft")}
                        disabled={submission.isPending}
                        onPress={deleteDraft}
                    />
                )
            }
            footer={footer}
        >
            <ScrollContent>
                {rejectionReason && <Notice tone="warning" lead={t("editor.rejectionLead")} text={rejectionReason} />}
                {/* An edit made during the upload would be missing from the submission. */}
                <View className="gap-2" style={{ pointerEvents: submission.isPending ? "none" : "auto" }}>
                    <SubjectField form={form} isFixed={draft.diaryId !== undefined} />
                    {entries.fields.map(({ fieldKey }, entryIndex) => (
                        <EntryFields
                            key={fieldKey}
                            form={form}
                            draft={draft}
                            entryIndex={entryIndex}
                            uploadStates={uploadStates}
                            onRetry={submitForm}
                            onRemove={entries.fields.length > 1 ? () => removeEntry(entryIndex) : undefined}
                        />
                    ))}
                    <Button
                        variant="tinted"
                        icon="add"
                        label={t("editor.addEntry")}
                        onPress={addEntry}
                        className="mt-2"
                    />
                </View>
                <Notice
                    tone="success"
                    icon="shield-checkmark"
                    lead={t("editor.reviewLead")}
                    text={t("editor.reviewText")}
                />
            </ScrollContent>
        </Screen>
    );
}
