import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { RiskBanner } from "@/components/feedback/RiskBanner";
import { ChipsField } from "@/components/input/ChipsField";
import { FormTextField } from "@/components/input/FormTextField";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useCity } from "@/hooks/useCity";
import { useCreateDesignRequest } from "@/hooks/useDesignRequests";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { i18n } from "@/locales/i18n";
import { CATEGORIES } from "@/types/category";
import type { DesignRequest } from "@/types/consultations";
import { createTextSchema, createYuanSchema } from "@/utils/formSchemas";
import { AnalysisChoice } from "./AnalysisChoice";
import { DoctorChoice } from "./DoctorChoice";

const designRequestFormSchema = z.object({
    areas: z.array(z.enum(CATEGORIES)).min(1, { error: () => i18n.t("consultations:request.areasRequired") }),
    goals: createTextSchema({ max: 1000 }),
    budget: createYuanSchema(),
    doctorId: z.string().nullable(),
    analysisId: z.string().nullable(),
});

interface DesignRequestFormProps {
    doctorId?: string;
    analysisId?: string;
    onCreated(request: DesignRequest): void;
}

export function DesignRequestForm(props: DesignRequestFormProps): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const city = useCity();
    const isOnline = useIsOnline();
    const createRequest = useCreateDesignRequest();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(designRequestFormSchema),
        defaultValues: {
            areas: [],
            goals: "",
            budget: "",
            doctorId: props.doctorId ?? null,
            analysisId: props.analysisId ?? null,
        },
    });
    const [firstArea] = useWatch({ control, name: "areas" });
    const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

    const submitRequest = handleSubmit(({ doctorId, analysisId, ...values }) => {
        const input = {
            ...values,
            cityCode: city.code,
            doctorId: doctorId ?? undefined,
            faceAnalysisId: analysisId ?? undefined,
        };
        createRequest.mutate(input, {
            onSuccess(request) {
                allowLeaving();
                props.onCreated(request);
            },
        });
    });

    const footer = (
        <ActionBar>
            <View className="flex-1 gap-2.5">
                {createRequest.error && <Notice tone="danger" text={createRequest.error.message} />}
                <Button
                    label={t("request.submit")}
                    isLoading={createRequest.isPending}
                    disabled={!isOnline}
                    onPress={submitRequest}
                />
            </View>
        </ActionBar>
    );

    return (
        <Screen title={t("request.title")} isModal footer={footer}>
            <ScrollContent>
                <RiskBanner className="mb-1.5" />
                <ChipsField
                    control={control}
                    name="areas"
                    label={t("request.areas")}
                    options={CATEGORIES.map((value) => ({ value, label: t(`common:categories.${value}`) }))}
                />
                <FormTextField
                    control={control}
                    name="goals"
                    label={t("request.goals")}
                    placeholder={t("request.goalsPlaceholder")}
                    multiline
                />
                <FormTextField
                    control={control}
                    name="budget"
                    label={t("request.budget")}
                    hint={t("request.budgetHint")}
                    prefix="¥"
                    inputMode="decimal"
                />
                <Controller
                    control={control}
                    name="doctorId"
                    render={({ field }) => (
                        <DoctorChoice area={firstArea} doctorId={field.value} onChange={field.onChange} />
                    )}
                />
                <Controller
                    control={control}
                    name="analysisId"
                    render={({ field }) => <AnalysisChoice analysisId={field.value} onChange={field.onChange} />}
                />
            </ScrollContent>
        </Screen>
    );
}
