import type { TFunction } from "i18next";
import type { IconName } from "@/components/icon/Icon";
import type { ComparedRecord, CompareColumn } from "@/hooks/useCompareColumns";
import type { Schemas } from "@/types/api";
import { computeDistanceKm, formatDistance, type Coordinates } from "@/utils/distance";
import { isMatchRateLow } from "@/utils/matchRate";
import { formatYuan } from "@/utils/money";

type Translate = TFunction<"discovery">;

interface CompareCell {
    /** A prominent figure. */
    value?: string;
    /** Words, in place of a figure or below an icon. */
    text?: string;
    icon?: IconName;
    caption?: string;
    /** Ranks the cell within its row; the highest is marked. */
    score?: number;
    /** Marks the cell as a risk. */
    warningLabel?: string;
}

export interface CompareRow {
    name: keyof typeof CELL_BUILDERS;
    /** `bestLabel` is set on the cells with the highest score. */
    cells: (CompareCell & { bestLabel?: string })[];
}

interface CellContext {
    t: Translate;
    position: Coordinates | undefined;
    arePricesComparable: boolean;
}

const EMPTY_CELL: CompareCell = { value: "—" };

function buildMatchRateCell(matchRate: Schemas["ClinicOverview"]["priceMatchRate"], t: Translate): CompareCell {
    if (!matchRate) return { ...EMPTY_CELL, caption: t("compare.tooFewAnswers") };
    const percent = Math.floor((100 * matchRate.matchCount) / matchRate.sampleCount);
    const warningLabel = isMatchRateLow(matchRate) ? t("compare.low") : undefined;
    const caption = t("compare.matchCount", matchRate);
    return { value: `${percent}%`, caption, score: percent, warningLabel };
}

function buildPriceCell({ price }: ComparedRecord, { arePricesComparable }: CellContext): CompareCell {
    return price === null ? EMPTY_CELL : { value: formatYuan(price), score: arePricesComparable ? -price : undefined };
}

const CELL_BUILDERS = {
    offer: ({ listing }) => ({ text: listing?.title }),
    price: buildPriceCell,
    lowestPrice: buildPriceCell,
    insurance: ({ insured, listing }, { t }) =>
        insured
            ? { icon: "shield-checkmark", text: t(listing ? "compare.insured" : "compare.insuredOffers") }
            : { ...EMPTY_CELL, text: t("compare.none") },
    rating: ({ clinic: { rating, ratingCount } }, { t }) =>
        rating === null
            ? { text: t("compare.unrated") }
            : { value: rating.toFixed(1), caption: t("compare.ratingCount", { count: ratingCount }), score: rating },
    priceMatch: ({ clinic }, { t }) => buildMatchRateCell(clinic.priceMatchRate, t),
    doctorMatch: ({ clinic }, { t }) => buildMatchRateCell(clinic.doctorMatchRate, t),
    diaries: ({ clinic }) => ({ value: String(clinic.diaryCount), score: clinic.diaryCount }),
    distance({ clinic }, { position }) {
        if (!position) return EMPTY_CELL;
        const distance = formatDistance(computeDistanceKm(position, clinic));
        // Ranked as displayed, so that two equal figures are never marked differently.
        return { value: distance, score: -Number.parseFloat(distance) };
    },
} satisfies Record<string, (record: ComparedRecord, context: CellContext) => CompareCell>;

const BEST_LABEL_KEYS: Partial<Record<CompareRow["name"], "lowest" | "highest" | "most" | "nearest">> = {
    price: "lowest",
    rating: "highest",
    priceMatch: "highest",
    doctorMatch: "highest",
    diaries: "most",
    distance: "nearest",
};

const SHARED_ROW_NAMES = ["insurance", "rating", "priceMatch", "doctorMatch", "diaries", "distance"] as const;

/** Nothing is marked when every score is equal, and a warning is never marked as best. */
function markBestCells(cells: CompareCell[], bestLabel: string): CompareRow["cells"] {
    const scores = cells.flatMap(({ score }) => score ?? []);
    if (new Set(scores).size < 2) return cells;
    return cells.map((cell) =>
        cell.score === Math.max(...scores) && !cell.warningLabel ? { ...cell, bestLabel } : cell,
    );
}

/** The clinic's current name, or the stored one of a withdrawn item. */
export function getColumnName({ item, record }: CompareColumn): string {
    return record?.clinic.name ?? item.name;
}

export function haveSameTreatment(columns: CompareColumn[]): boolean {
    return new Set(columns.flatMap(({ record }) => record?.listing?.treatmentId ?? [])).size <= 1;
}

/** The title that every available listing has, or undefined if the titles differ. */
export function findSharedTitle(columns: CompareColumn[]): string | undefined {
    const titles = columns.flatMap(({ record }) => record?.listing?.title ?? []);
    return new Set(titles).size === 1 ? titles[0] : undefined;
}

function listRowNames(columns: CompareColumn[]): CompareRow["name"][] {
    if (columns[0]?.item.kind === "clinic") return ["lowestPrice", ...SHARED_ROW_NAMES];
    return findSharedTitle(columns) ? ["price", ...SHARED_ROW_NAMES] : ["offer", "price", ...SHARED_ROW_NAMES];
}

export function buildCompareRows(
    columns: CompareColumn[],
    position: Coordinates | undefined,
    t: Translate,
): CompareRow[] {
    const isListingComparison = columns[0]?.item.kind === "listing";
    const context = { t, position, arePricesComparable: isListingComparison && haveSameTreatment(columns) };
    return listRowNames(columns).map((name) => {
        const cells = columns.map(({ record }) => (record ? CELL_BUILDERS[name](record, context) : EMPTY_CELL));
        const bestLabelKey = BEST_LABEL_KEYS[name];
        return { name, cells: bestLabelKey ? markBestCells(cells, t(`compare.best.${bestLabelKey}`)) : cells };
    });
}
