import type { ReactNode } from "react";
import { Controller, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/components/feedback/Notice";
import { ChipsField } from "@/components/input/ChipsField";
import { FormTextField } from "@/components/input/FormTextField";
import { ListGroup } from "@/components/layout/ListGroup";
import { SwitchRow } from "@/components/layout/ListRow";
import { TranslationSection } from "@/components/provider/TranslationSection";
import { SectionHeader } from "@/components/text/SectionHeader";
import type { Schemas } from "@/types/api";
import { formatYuan, parseYuan } from "@/utils/money";
import type { ListingValues } from "../listingForm";
import { TreatmentField } from "./TreatmentField";

/** Repeats the parsed amounts, so that a slipped digit is seen before it is published. */
function PriceSummary(): ReactNode {
    const { t } = useTranslation("clinic");
    const [price, deposit = 0] = useWatch<ListingValues, ["priceCny", "depositCny"]>({
        name: ["priceCny", "depositCny"],
    }).map(parseYuan);
    if (!price || deposit > price) return null;
    const amounts = { price: formatYuan(price), deposit: formatYuan(deposit), balance: formatYuan(price - deposit) };
    return (
        <Notice icon="pricetag" text={t(deposit > 0 ? "editor.summaryWithDeposit" : "editor.summaryFull", amounts)} />
    );
}

export function ListingFields({ doctors, isNew }: { doctors: Schemas["TeamParty"][]; isNew: boolean }): ReactNode {
    const { t } = useTranslation("clinic");
    const { control } = useFormContext<ListingValues>();
    return (
        <>
            <SectionHeader title={t("editor.offer")} />
            <TreatmentField isLocked={!isNew} />
            <FormTextField
                control={control}
                name="title"
                label={t("editor.title")}
                placeholder={t("editor.titlePlaceholder")}
            />
            <FormTextField
                control={control}
                name="inclusions"
                label={t("editor.inclusions")}
                placeholder={t("editor.inclusionsPlaceholder")}
                hint={t("editor.inclusionsHint")}
                multiline
            />
            <SectionHeader title={t("editor.pricing")} />
            <View className="flex-row gap-2.5">
                <FormTextField
                    control={control}
                    name="priceCny"
                    label={t("editor.price")}
                    prefix="¥"
                    keyboardType="decimal-pad"
                    className="flex-1"
                />
                <FormTextField
                    control={control}
                    name="depositCny"
                    label={t("editor.deposit")}
                    hint={t("editor.depositHint")}
                    prefix="¥"
                    keyboardType="decimal-pad"
                    className="flex-1"
                />
            </View>
            <PriceSummary />
            <SectionHeader title={t("editor.appointment")} />
            <FormTextField
                control={control}
                name="durationMinutes"
                label={t("editor.duration")}
                placeholder={t("editor.durationPlaceholder")}
                keyboardType="number-pad"
            />
            <ChipsField
                control={control}
                name="doctorIds"
                label={t("editor.doctors")}
                options={doctors.map(({ id, name }) => ({ value: id, label: name }))}
            />
            <ListGroup>
                {(["insured", "active"] as const).map((name) => (
                    <Controller
                        key={name}
                        control={control}
                        name={name}
                        render={({ field }) => (
                            <SwitchRow
                                label={t(`editor.${name}`)}
                                detail={t(`editor.${name}Hint`)}
                                isOn={field.value}
                                onChange={field.onChange}
                            />
                        )}
                    />
                ))}
            </ListGroup>
            <TranslationSection fieldNames={["titleEn", "inclusionsEn"]}>
                <FormTextField control={control} name="titleEn" label={t("editor.titleEn")} />
                <FormTextField control={control} name="inclusionsEn" label={t("editor.inclusionsEn")} multiline />
            </TranslationSection>
        </>
    );
}
