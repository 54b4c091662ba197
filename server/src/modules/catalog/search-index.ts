import { eq, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { Database } from "@/database/client";
import { createSearchVector, type SearchDocument } from "@/database/search-vector";
import { clinics, doctors, listings, treatments, type Category, type TreatmentRow } from "./tables";

// Call these after each write of searchable text, in the same transaction.

const UPDATE_BATCH_SIZE = 1000;

const CATEGORY_KEYWORDS: Record<Category, string[]> = {
    eye: ["眼部", "眼睛", "eyes"],
    nose: ["鼻部", "鼻子", "nose"],
    skin: ["皮肤", "skin"],
    injectable: ["注射", "injectables"],
    body: ["身体", "形体", "body"],
    other: [],
};

type IndexedTable = typeof treatments | typeof clinics | typeof doctors | typeof listings;

function isAnyOf(column: AnyPgColumn, ids: string[]): SQL {
    return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

async function writeSearchVectors<Row extends { id: string }>(
    database: Database,
    table: IndexedTable,
    rows: Row[],
    toDocument: (row: Row) => SearchDocument,
): Promise<void> {
    for (let offset = 0; offset < rows.length; offset += UPDATE_BATCH_SIZE) {
        const batch = rows.slice(offset, offset + UPDATE_BATCH_SIZE);
        const ids = batch.map(({ id }) => id);
        const vectors = batch.map((row) => createSearchVector(toDocument(row)));
        await database.execute(sql`
            update ${table} set search_vector = source.vector::tsvector
            from unnest(${sql.param(ids)}::uuid[], ${sql.param(vectors)}::text[]) as source (id, vector)
            where ${table.id} = source.id and ${table.searchVector} <> source.vector::tsvector`);
    }
}

/** Returns the terms by which a record about `treatment`, such as a listing or a diary, is found. */
export function listTreatmentKeywords(
    treatment: Pick<TreatmentRow, "name" | "nameEn" | "aliases" | "category">,
): string[] {
    return [treatment.name, treatment.nameEn, ...treatment.aliases, ...CATEGORY_KEYWORDS[treatment.category]];
}

async function indexListingsWhere(database: Database, condition: SQL): Promise<void> {
    const { name, nameEn, aliases, category } = treatments;
    const rows = await database
        .select({
            id: listings.id,
            title: listings.title,
            titleEn: listings.titleEn,
            clinic: { name: clinics.name, nameEn: clinics.nameEn },
            treatment: { name, nameEn, aliases, category },
        })
        .from(listings)
        .innerJoin(clinics, eq(clinics.id, listings.clinicId))
        .innerJoin(treatments, eq(treatments.id, listings.treatmentId))
        .where(condition);
    await writeSearchVectors(database, listings, rows, ({ title, titleEn, clinic, treatment }) => ({
        names: [title, titleEn],
        keywords: [...listTreatmentKeywords(treatment), clinic.name, clinic.nameEn],
    }));
}

export function indexListings(database: Database, listingIds: string[]): Promise<void> {
    return indexListingsWhere(database, isAnyOf(listings.id, listingIds));
}

/** Also indexes the listings of these treatments, which are found by their treatment's names and aliases. */
export async function indexTreatments(database: Database, treatmentIds: string[]): Promise<void> {
    const rows = await database.select().from(treatments).where(isAnyOf(treatments.id, treatmentIds));
    await writeSearchVectors(database, treatments, rows, (treatment) => ({
        names: [treatment.name, treatment.nameEn, ...treatment.aliases],
        keywords: CATEGORY_KEYWORDS[treatment.category],
    }));
    await indexListingsWhere(database, isAnyOf(listings.treatmentId, treatmentIds));
}

/** Also indexes the listings of these clinics, which are found by their clinic's name. */
export async function indexClinics(database: Database, clinicIds: string[]): Promise<void> {
    const rows = await database.select().from(clinics).where(isAnyOf(clinics.id, clinicIds));
    await writeSearchVectors(database, clinics, rows, (clinic) => ({
        names: [clinic.name, clinic.nameEn],
        keywords: [clinic.district, clinic.districtEn],
        texts: [clinic.address, clinic.addressEn, clinic.description, clinic.descriptionEn],
    }));
    await indexListingsWhere(database, isAnyOf(listings.clinicId, clinicIds));
}

export async function indexDoctors(database: Database, doctorIds: string[]): Promise<void> {
    const rows = await database.select().from(doctors).where(isAnyOf(doctors.id, doctorIds));
    await writeSearchVectors(database, doctors, rows, (doctor) => ({
        names: [doctor.name, doctor.nameEn],
        keywords: doctor.specialties.flatMap((category) => CATEGORY_KEYWORDS[category]),
        texts: ["医生 dr doctor", doctor.title, doctor.titleEn, doctor.biography, doctor.biographyEn],
    }));
}
