import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { FormTextField } from "@/components/input/FormTextField";
import { ActionBar } from "@/components/layout/ActionBar";
import { Card } from "@/components/layout/Card";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Separator } from "@/components/layout/Separator";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useSaveFeedback } from "@/hooks/useEvidence";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { Order } from "@/types/orders";
import { hasErrorCode } from "@/utils/apiError";
import { formatYuan } from "@/utils/money";
import { toast } from "@/utils/toast";
import { feedbackFormSchema, toFeedbackInput, toFormValues, type FeedbackFormValues } from "../feedbackForm";
import { StarRating } from "./StarRating";
import { VisitSummary } from "./VisitSummary";

interface QuestionProps {
    control: Control<FeedbackFormValues>;
    name: "priceAnswer" | "doctorAnswer";
    question: string;
    matchedLabel: string;
    differentLabel: string;
    /** Shown after the answer "different". */
    followUp?: ReactNode;
}

function Question({ control, name, question, matchedLabel, differentLabel, followUp }: QuestionProps): ReactNode {
    const { t } = useTranslation("evidence");
    const { value, onChange } = useController({ control, name }).field;
    const options = [
        { answer: "matched", label: matchedLabel },
        { answer: "different", label: differentLabel },
        { answer: "skipped", label: t("feedback.skip") },
    ];
    return (
        <>
            <GroupLabel>{question}</GroupLabel>
            <View role="radiogroup" aria-label={question}>
                <ListGroup>
                    {options.map(({ answer, label }) => (
                        <RadioRow
                            key={answer}
                            label={label}
                            isSelected={answer === value}
                            onPress={() => onChange(answer)}
                        />
                    ))}
                </ListGroup>
            </View>
            {value === "different" && followUp}
        </>
    );
}

export function FeedbackForm({ order, onSaved }: { order: Order; onSaved(order: Order): void }): ReactNode {
    const { t } = useTranslation(["evidence", "common"]);
    const isOnline = useIsOnline();
    const saveFeedback = useSaveFeedback(order.id);
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(feedbackFormSchema),
        defaultValues: toFormValues(order),
    });
    const rating = useController({ control, name: "rating" });
    useUnsavedChangesGuard(formState.isDirty);

    function showError(error: Error): void {
        if (hasErrorCode(error, "implausible_final_price")) setError("finalPrice", { message: error.message });
        else toast.error(error.message);
    }

    const submitAnswers = handleSubmit(
        (values) => saveFeedback.mutate(toFeedbackInput(values, order), { onSuccess: onSaved, onError: showError }),
        // The invalid field may be scrolled out of view.
        () => toast.error(t("common:validation.checkFields")),
    );

    const footer = (
        <ActionBar>
            <Button
                label={t(order.feedback ? "feedback.update" : "feedback.submit")}
                isLoading={saveFeedback.isPending}
                disabled={!isOnline}
                onPress={submitAnswers}
                className="flex-1"
            />
        </ActionBar>
    );

    return (
        <Screen title={t("feedback.title")} isModal footer={footer}>
            <ScrollContent>
                <Card className="gap-3.5">
                    <VisitSummary order={order} />
                    <Separator />
                    <StarRating
                        value={rating.field.value}
                        onChange={rating.field.onChange}
                        error={rating.fieldState.error?.message}
                    />
                </Card>
                <Question
                    control={control}
                    name="priceAnswer"
                    question={t("feedback.priceQuestion")}
                    matchedLabel={t("feedback.priceMatched", { amount: formatYuan(order.amount) })}
                    differentLabel={t("feedback.priceDifferent")}
                    followUp={
                        <FormTextField
                            control={control}
                            name="finalPrice"
                            label={t("feedback.finalPrice")}
                            hint={t("feedback.finalPriceHint")}
                            prefix="¥"
                            inputMode="decimal"
                        />
                    }
                />
                {order.doctor && (
                    <Question
                        control={control}
                        name="doctorAnswer"
                        question={t("feedback.doctorQuestion", { doctor: order.doctor.name })}
                        matchedLabel={t("feedback.doctorMatched")}
                        differentLabel={t("feedback.doctorDifferent")}
                    />
                )}
                <Notice icon="lock-closed" text={t("feedback.privacy")} />
                {!isOnline && <Notice tone="warning" text={t("feedback.offline")} />}
            </ScrollContent>
        </Screen>
    );
}
