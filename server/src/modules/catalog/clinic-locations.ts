import { and, eq, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { getSingleRow } from "@/database/rows";
import { clinics } from "./tables";
import { isClinicVisible } from "./visibility";

const locationColumns = { id: clinics.id, curated: clinics.curated, lat: clinics.lat, lng: clinics.lng };
const isInCity = and(eq(clinics.cityCode, sql.placeholder("cityCode")), isClinicVisible);
const rowHash = sql`hash_record_extended(row(${sql.join(Object.values(locationColumns), sql`, `)}), 0)`;

const getChecksumQuery = prepareQuery((database) =>
    database
        .select({ checksum: sql<string | null>`bit_xor(${rowHash})` })
        .from(clinics)
        .where(isInCity)
        .prepare("hash_clinic_locations"),
);

const getLocationsQuery = prepareQuery((database) =>
    database
        .select({ location: locationColumns, checksum: sql<string>`bit_xor(${rowHash}) over ()` })
        .from(clinics)
        .where(isInCity)
        .prepare("list_clinic_locations"),
);

/** A large city has hundreds of clinics. Each request compares the checksum of the current rows, so no entry is stale. */
const pagesByCity = new Map<string, { checksum: string; json: Uint8Array<ArrayBuffer> }>();

/** Returns the serialized page of every `ClinicLocation` in the city. */
export async function getClinicLocationsJson(database: Database, cityCode: string): Promise<Uint8Array<ArrayBuffer>> {
    const { checksum } = getSingleRow(await getChecksumQuery(database).execute({ cityCode }));
    const cachedPage = pagesByCity.get(cityCode);
    if (cachedPage?.checksum === checksum) return cachedPage.json;

    const rows = await getLocationsQuery(database).execute({ cityCode });
    const json = new TextEncoder().encode(JSON.stringify({ items: rows.map((row) => row.location), nextCursor: null }));
    if (rows[0]) pagesByCity.set(cityCode, { checksum: rows[0].checksum, json });
    return json;
}
