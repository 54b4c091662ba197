import { z } from "zod";
import { i18n } from "@/locales/i18n";
import type { Schemas } from "@/types/api";
import { CATEGORIES } from "@/types/category";
import { createIntegerSchema, createTextSchema } from "@/utils/formSchemas";
import { countCharacters } from "@/utils/text";

export const ANAESTHESIA_TYPES = ["none", "topical", "local", "sedation", "general"] as const;

const MAX_ALIAS_COUNT = 30;
const MAX_ALIAS_LENGTH = 60;

/** Splits at the separators of both languages, and drops blanks and repeats. */
function parseAliases(text: string): string[] {
    const aliases = text.split(/[,，、;；\n]/).map((alias) => alias.trim());
    return [...new Set(aliases.filter(Boolean))];
}

function isWithinAliasLimits(aliases: string[]): boolean {
    return aliases.length <= MAX_ALIAS_COUNT && aliases.every((alias) => countCharacters(alias) <= MAX_ALIAS_LENGTH);
}

export const treatmentFormSchema = z
    .object({
        category: z.enum(CATEGORIES),
        name: createTextSchema({ max: 40 }),
        nameEn: createTextSchema({ max: 80 }),
        summary: createTextSchema({ max: 200 }),
        summaryEn: createTextSchema({ max: 300 }),
        description: createTextSchema({ max: 4000 }),
        descriptionEn: createTextSchema({ max: 4000 }),
        risks: createTextSchema({ max: 4000 }),
        risksEn: createTextSchema({ max: 4000 }),
        aliases: z
            .string()
            .transform(parseAliases)
            .refine(isWithinAliasLimits, { error: () => i18n.t("treatment.aliasesInvalid", { ns: "review" }) }),
        anaesthesia: z.enum(ANAESTHESIA_TYPES),
        recoveryDays: createIntegerSchema({ min: 0, max: 730 }),
        photoKeys: z.array(z.string()),
    })
    .transform(({ photoKeys, ...fields }) => ({ ...fields, photoKey: photoKeys[0] ?? null }));

type TreatmentFormValues = z.input<typeof treatmentFormSchema>;

const EMPTY_VALUES: TreatmentFormValues = {
    category: "eye",
    name: "",
    nameEn: "",
    summary: "",
    summaryEn: "",
    description: "",
    descriptionEn: "",
    risks: "",
    risksEn: "",
    aliases: "",
    anaesthesia: "none",
    recoveryDays: "",
    photoKeys: [],
};

export function toTreatmentFormValues(treatment: Schemas["EditableTreatment"] | undefined): TreatmentFormValues {
    if (!treatment) return EMPTY_VALUES;
    const { id, aliases, recoveryDays, photoKey, ...fields } = treatment;
    return {
        ...fields,
        aliases: aliases.join(", "),
        recoveryDays: String(recoveryDays),
        photoKeys: photoKey ? [photoKey] : [],
    };
}
