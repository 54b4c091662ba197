import type { Dependencies } from "@/dependencies";
import { indexListings } from "@/modules/catalog/search-index";
import { listingPriceHistory, listings, treatments, type ClinicRow, type DoctorRow } from "@/modules/catalog/tables";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { INCLUSIONS, OFFER_TEMPLATES } from "./offer-templates";

const FEN_PER_YUAN = 100;
const PRICE_HISTORY_INTERVAL = 6;

/** Rounds to ¥100, or to ¥10 below ¥3,500, and returns fen. */
function roundPrice(yuan: number): number {
    const step = yuan < 3500 ? 10 : 100;
    return Math.round(yuan / step) * step * FEN_PER_YUAN;
}

function getDeposit(priceCny: number): number {
    const yuan = priceCny / FEN_PER_YUAN;
    if (yuan < 500) return 0;
    if (yuan < 3500) return 200 * FEN_PER_YUAN;
    return (yuan < 15_000 ? 1000 : 3000) * FEN_PER_YUAN;
}

/** Lists every offer for which `clinic` has a specialist. Some listings get an earlier, lower price. */
export async function seedListings(
    { database, clock }: Dependencies,
    { clinic, clinicDoctors, priceFactor }: { clinic: ClinicRow; clinicDoctors: DoctorRow[]; priceFactor: number },
): Promise<void> {
    const treatmentRows = await database.select().from(treatments);
    const values = OFFER_TEMPLATES.flatMap(([slug, title, titleEn, basePriceYuan, durationMinutes], offerIndex) => {
        const treatment = treatmentRows.find((row) => row.slug === slug);
        if (!treatment) throw new Error(`Reference treatment "${slug}" is not loaded`);
        const specialists = clinicDoctors.filter(({ specialties }) => specialties.includes(treatment.category));
        if (specialists.length === 0) return [];

        const priceCny = roundPrice(basePriceYuan * priceFactor);
        return {
            clinicId: clinic.id,
            cityCode: clinic.cityCode,
            treatmentId: treatment.id,
            doctorIds: specialists.map(({ id }) => id),
            title,
            titleEn,
            inclusions: INCLUSIONS[treatment.category].zh,
            inclusionsEn: INCLUSIONS[treatment.category].en,
            durationMinutes,
            priceCny,
            depositCny: getDeposit(priceCny),
            insured: clinic.curated || offerIndex % 3 !== 0,
            createdAt: clinic.createdAt,
        };
    });
    const rows = await database.insert(listings).values(values).returning();

    const repricedRows = rows.filter((_row, index) => index % PRICE_HISTORY_INTERVAL === 0);
    await database.insert(listingPriceHistory).values(
        repricedRows.map((row, index) => ({
            listingId: row.id,
            priceCny: roundPrice((row.priceCny / FEN_PER_YUAN) * 0.9),
            replacedAt: addMilliseconds(clock.now(), -(20 + index * 25) * DAY_MS),
        })),
    );
    await indexListings(
        database,
        rows.map(({ id }) => id),
    );
}
