import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { FormSkeleton } from "@/components/feedback/Skeleton";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { isPermanentError } from "@/utils/apiError";
import { toast } from "@/utils/toast";
import { ActionBar } from "./ActionBar";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

interface FormScreenProps<Values extends FieldValues, Output> {
    title: string;
    form: UseFormReturn<Values, unknown, Output>;
    isSaving: boolean;
    /** Disables saving, for example while photos upload. */
    isIncomplete?: boolean;
    /** Moves the action from Save in the header to a footer button with this label. */
    submitLabel?: string;
    /** Call `close` once the values are saved. */
    onSave(values: Output, close: () => void): void;
    /** Shown after the fields. */
    deleteAction?: { label: string; isLoading: boolean; onPress(close: () => void): void };
    children: ReactNode;
}

/** A modal editor. It provides `form` to its fields and asks before discarding changes. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>): ReactNode {
    const { title, form, isSaving, isIncomplete = false, submitLabel, onSave, deleteAction, children } = props;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { isDirty } = useFormState({ control: form.control });
    const allowLeaving = useUnsavedChangesGuard(isDirty);

    function close(): void {
        allowLeaving();
        navigation.goBack();
    }

    const saveButtonProps = {
        isLoading: isSaving,
        disabled: isIncomplete || !isOnline,
        onPress: form.handleSubmit(
            (values) => onSave(values, close),
            () => toast.error(t("validation.checkFields")),
        ),
    };

    return (
        <FormProvider {...form}>
            <Screen
                title={title}
                isModal
                headerRight={!submitLabel && <Button size="medium" label={t("actions.save")} {...saveButtonProps} />}
                footer={
                    submitLabel && (
                        <ActionBar>
                            <Button label={submitLabel} className="flex-1" {...saveButtonProps} />
                        </ActionBar>
                    )
                }
            >
                <ScrollContent>
                    {children}
                    {deleteAction && (
                        <Button
                            {...deleteAction}
                            variant="destructive"
                            onPress={() => deleteAction.onPress(close)}
                            className="mt-4"
                        />
                    )}
                </ScrollContent>
            </Screen>
        </FormProvider>
    );
}

type FormLoaderProps<Data> = Omit<ComponentProps<typeof QueryBoundary<Data>>, "skeleton"> & { title: string };

/** Shows the loading, offline or error state in a modal's frame until the record to edit is available. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
    if (query.data !== undefined && !isPermanentError(query.error)) return children(query.data);
    return (
        <Screen title={title} isModal>
            <QueryBoundary query={query} skeleton={<FormSkeleton />}>
                {() => null}
            </QueryBoundary>
        </Screen>
    );
}
