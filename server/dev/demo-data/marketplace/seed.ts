import type { Dependencies } from "@/dependencies";
import { indexClinics, indexDoctors } from "@/modules/catalog/search-index";
import type { DoctorRow } from "@/modules/catalog/tables";
import { CLINIC_PROFILES } from "./clinic-profiles";
import { seedConsumers } from "./consumers";
import { seedListings } from "./listings";
import { seedClinic, seedDoctor } from "./providers";

/** Creates the demo users, clinics, doctors and listings. Requires the reference data. */
export async function seedMarketplace(dependencies: Dependencies): Promise<void> {
    await seedConsumers(dependencies);

    let doctorIndex = 0;
    for (const [clinicIndex, profile] of CLINIC_PROFILES.entries()) {
        const clinic = await seedClinic(dependencies, profile, clinicIndex);
        const clinicDoctors: DoctorRow[] = [];
        for (const doctorProfile of profile.doctors) {
            clinicDoctors.push(await seedDoctor(dependencies, clinic, doctorProfile, doctorIndex++));
        }
        await indexClinics(dependencies.database, [clinic.id]);
        await indexDoctors(
            dependencies.database,
            clinicDoctors.map(({ id }) => id),
        );
        await seedListings(dependencies, { clinic, clinicDoctors, priceFactor: profile.priceFactor });
    }
}
