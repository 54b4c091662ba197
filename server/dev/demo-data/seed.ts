import type { Dependencies } from "@/dependencies";
import { seedArticles } from "./articles/seed";
import { seedClaims } from "./claims/seed";
import { seedConsultations } from "./consultations/seed";
import { seedDiaries } from "./diaries/seed";
import { seedFeedback } from "./feedback/seed";
import { seedMarketplace } from "./marketplace/seed";
import { seedOrders } from "./orders/seed";
import { seedProviderApplications } from "./providers/seed";

/** Fills an empty database with an invented marketplace. Each step reads the rows of the earlier ones. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
    await seedMarketplace(dependencies);
    await seedOrders(dependencies);
    await seedFeedback(dependencies);
    await seedProviderApplications(dependencies);
    await seedClaims(dependencies);
    await seedDiaries(dependencies);
    await seedArticles(dependencies);
    await seedConsultations(dependencies);
}
