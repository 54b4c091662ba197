import { asc, eq, gt, sql, type SQL } from "drizzle-orm";
import { buildExists } from "@/database/exists";
import { prepareVariants } from "@/database/prepare-variants";
import { clinicListingClauses } from "@/modules/catalog/clinic-summary";
import { doctorClinicClauses, selectDoctorSummaries } from "@/modules/catalog/doctor-summary";
import { clinicDoctors, clinics, doctors, listings } from "@/modules/catalog/tables";
import { isDoctorVisible } from "@/modules/catalog/visibility";
import { buildMatchCondition } from "../match-condition";
import { buildListingFilters, buildOfferMatch } from "../offer-conditions";
import { placeholders, type SearchSource, type SearchVariant } from "../source";

const orderBy = asc(doctors.id);

const practisesInCity = buildExists(sql`${doctorClinicClauses} and ${eq(clinics.cityCode, placeholders.cityCode)}`);

/** The primary key serves this in id order, so that a search in a small city reads no other doctors. */
const isCityMember = sql`${doctors.id} = any(array(
    select ${clinicDoctors.doctorId} from ${clinicDoctors} where ${eq(clinicDoctors.cityCode, placeholders.cityCode)}))`;

function hasOffer(listingCondition: SQL): SQL {
    const isOfferedAtClinic = buildExists(
        sql`${clinicListingClauses} and ${doctors.id} = any(${listings.doctorIds}) and (${listingCondition}) is true`,
    );
    return buildExists(sql`${doctorClinicClauses} and ${isOfferedAtClinic}`);
}

const getQuery = prepareVariants("search_doctors", (database, variant: SearchVariant, statementName) => {
    const specification = {
        table: doctors,
        orderBy,
        isAfterCursor: gt(doctors.id, placeholders.cursorId),
        scanScope: variant.hasCity ? isCityMember : undefined,
        filters: [
            isDoctorVisible,
            variant.hasCategory ? sql`${placeholders.category} = any(${doctors.specialties})` : undefined,
            variant.hasCity ? practisesInCity : undefined,
            variant.hasPriceRange ? hasOffer(buildListingFilters(variant)) : undefined,
        ],
        offersMatchingTreatment: buildOfferMatch(variant, hasOffer),
    };
    return selectDoctorSummaries(database, variant.locale)
        .where(buildMatchCondition(specification, variant))
        .orderBy(orderBy)
        .prepare(statementName);
});

/** In the order in which they joined. */
export const doctorSource: SearchSource = {
    tiers: ["name", "other_field", "offer"],
    async findMatches(database, variant, values) {
        const rows = await getQuery(database, variant).execute(values);
        return rows.map((row) => ({ result: { type: "doctor", ...row }, sortValue: 0 }));
    },
};
