import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { FormTextField } from "@/components/input/FormTextField";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { Card } from "@/components/layout/Card";
import { FormScreen } from "@/components/layout/FormScreen";
import { ListGroup } from "@/components/layout/ListGroup";
import { SwitchRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { PhotoField } from "@/components/photo/PhotoField";
import { useSaveArticle } from "@/hooks/useArticles";
import { usePhotoUploadStatus } from "@/hooks/usePhotoUpload";
import type { Language } from "@/locales/i18n";
import type { Schemas } from "@/types/api";
import { createTextSchema } from "@/utils/formSchemas";
import { toast } from "@/utils/toast";
import { ArticleBody } from "./ArticleBody";

const articleFormSchema = z.object({
    title: createTextSchema({ max: 80 }),
    summary: createTextSchema({ max: 200 }),
    body: createTextSchema({ max: 20_000 }),
    titleEn: createTextSchema({ min: 0, max: 120 }),
    summaryEn: createTextSchema({ min: 0, max: 300 }),
    bodyEn: createTextSchema({ min: 0, max: 40_000 }),
    photoKeys: z.array(z.string()),
    published: z.boolean(),
});

type ArticleValues = z.infer<typeof articleFormSchema>;

const LANGUAGES = ["zh", "en"] as const;

const FIELD_NAMES = {
    zh: { title: "title", summary: "summary", body: "body" },
    en: { title: "titleEn", summary: "summaryEn", body: "bodyEn" },
} as const;

const EMPTY_VALUES: ArticleValues = {
    title: "",
    summary: "",
    body: "",
    titleEn: "",
    summaryEn: "",
    bodyEn: "",
    photoKeys: [],
    published: false,
};

export function ArticleForm({ article }: { article?: Schemas["EditableArticle"] }): ReactNode {
    const { t } = useTranslation("articles");
    const saveArticle = useSaveArticle(article?.id);
    const uploads = usePhotoUploadStatus();
    const [language, setLanguage] = useState<Language>("zh");
    const [isPreviewOpen, setIsPreviewOpen] = useState(false);
    const form = useForm<ArticleValues>({
        resolver: zodResolver(articleFormSchema),
        defaultValues: article ? { ...article, photoKeys: article.photoKey ? [article.photoKey] : [] } : EMPTY_VALUES,
    });
    const { control, getValues, formState } = form;
    const fieldNames = FIELD_NAMES[language];

    function handleSave({ photoKeys, ...values }: ArticleValues, close: () => void): void {
        saveArticle.mutate(
            { ...values, photoKey: photoKeys[0] ?? null },
            {
                onSuccess() {
                    toast.success(t("editor.saved"));
                    close();
                },
            },
        );
    }

    const hiddenInvalidLanguage = LANGUAGES.find(
        (other) => other !== language && Object.values(FIELD_NAMES[other]).some((name) => formState.errors[name]),
    );

    return (
        <FormScreen
            title={t(article ? "editor.edit" : "editor.add")}
            form={form}
            isSaving={saveArticle.isPending}
            isIncomplete={uploads.isIncomplete}
            onSave={handleSave}
        >
            <View className="mb-1.5">
                <ListGroup>
                    <Controller
                        control={control}
                        name="published"
                        render={({ field }) => (
                            <SwitchRow
                                label={t("editor.publish")}
                                detail={t("editor.publishDetail")}
                                isOn={field.value}
                                onChange={field.onChange}
                            />
                        )}
                    />
                </ListGroup>
            </View>
            <PhotoField control={control} name="photoKeys" label={t("editor.cover")} maxCount={1} uploads={uploads} />
            <SegmentedControl<Language>
                options={LANGUAGES.map((value) => ({ value, label: t(`editor.languages.${value}`) }))}
                value={language}
                onChange={setLanguage}
            />
            {hiddenInvalidLanguage && (
                <Notice tone="danger" text={t(`editor.invalidVersion.${hiddenInvalidLanguage}`)} />
            )}
            <View key={language} className="mt-1.5 gap-1">
                <FormTextField control={control} name={fieldNames.title} label={t("editor.titleLabel")} />
                <FormTextField control={control} name={fieldNames.summary} label={t("editor.summary")} multiline />
                <FormTextField
                    control={control}
                    name={fieldNames.body}
                    label={t("editor.body")}
                    hint={t("editor.bodyHint")}
                    multiline
                />
            </View>
            <Button
                variant="tinted"
                icon="eye-outline"
                label={t("editor.preview")}
                onPress={() => setIsPreviewOpen(true)}
            />
            <Sheet
                title={getValues(fieldNames.title) || t("editor.preview")}
                isOpen={isPreviewOpen}
                onClose={() => setIsPreviewOpen(false)}
            >
                <Card>
                    <ArticleBody markdown={getValues(fieldNames.body)} />
                </Card>
            </Sheet>
        </FormScreen>
    );
}
