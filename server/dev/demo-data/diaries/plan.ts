import { and, desc, eq, like } from "drizzle-orm";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { users, type UserRow } from "@/modules/accounts/tables";
import { clinics, treatments } from "@/modules/catalog/tables";
import { orders } from "@/modules/orders/tables";
import { addMilliseconds, DAY_MS, HOUR_MS } from "@/utils/time";
import { TEST_ACCOUNTS } from "../../test-accounts";
import { LOW_RATED_CLINIC_NAME } from "../marketplace/clinic-profiles";
import type { Story } from "./story";

export interface DiaryPlan {
    story: Story;
    authorId: string;
    treatmentId: string;
    orderId?: string;
    treatedAt: Date;
    submittedAt: Date;
}

export function isChinese(text: string): boolean {
    return /\p{Script=Han}/u.test(text);
}

/** Returns the demo consumers that are not test logins. */
export function listDemoConsumers({ database }: Dependencies): Promise<UserRow[]> {
    return database
        .select()
        .from(users)
        .where(and(eq(users.role, "consumer"), like(users.phone, "+8613810%")))
        .orderBy(users.phone);
}

/** Assigns each story an author and, unless it is unverified, an unused redeemed order that is old enough for it. */
export async function planDiaries(dependencies: Dependencies, stories: Story[]): Promise<DiaryPlan[]> {
    const { database, clock } = dependencies;
    const consumers = await listDemoConsumers(dependencies);
    const testConsumer = getSingleRow(
        await database.select().from(users).where(eq(users.phone, TEST_ACCOUNTS.consumer.phone)),
    );
    const treatmentRows = await database.select({ id: treatments.id, slug: treatments.slug }).from(treatments);
    const unusedOrders = new Set(
        await database
            .select({ order: orders, buyer: users, clinicName: clinics.nameEn })
            .from(orders)
            .innerJoin(users, eq(users.id, orders.userId))
            .innerJoin(clinics, eq(clinics.id, orders.clinicId))
            .where(eq(orders.state, "redeemed"))
            .orderBy(desc(orders.redeemedAt)),
    );

    return stories.map((story, storyIndex) => {
        const treatmentId = getSingleRow(treatmentRows.filter(({ slug }) => slug === story.treatmentSlug)).id;
        const durationMs = Math.max(...Object.keys(story.entries).map(Number)) * DAY_MS;
        const possibleAuthors = story.isByTestConsumer ? [testConsumer] : consumers;
        const matchesLanguage = ({ nickname }: UserRow): boolean => isChinese(nickname) === isChinese(story.title);
        const candidates = [...unusedOrders].filter(
            ({ order, buyer }) =>
                order.treatmentId === treatmentId &&
                possibleAuthors.some(({ id }) => id === buyer.id) &&
                Number(order.redeemedAt) + durationMs < Number(clock.now()),
        );
        const fittingClinicCandidates = candidates.filter(
            ({ clinicName }) => (clinicName === LOW_RATED_CLINIC_NAME) === Boolean(story.isComplaint),
        );
        const match =
            fittingClinicCandidates.find(({ buyer }) => matchesLanguage(buyer)) ??
            fittingClinicCandidates[0] ??
            candidates[0];
        // Earlier stories are newer, so the order of `stories` is the order of the feed.
        const submittedAt = addMilliseconds(clock.now(), -(storyIndex * 7 + 3) * HOUR_MS);

        const plan = { story, treatmentId, submittedAt, treatedAt: addMilliseconds(submittedAt, -durationMs) };

        if (match && !story.isUnverified) {
            unusedOrders.delete(match);
            const { id: orderId, redeemedAt } = match.order;
            return { ...plan, treatedAt: redeemedAt ?? plan.treatedAt, authorId: match.buyer.id, orderId };
        }
        const authors = story.isByTestConsumer ? possibleAuthors : possibleAuthors.filter(matchesLanguage);
        return { ...plan, authorId: getSingleRow(authors.slice(storyIndex % authors.length)).id };
    });
}
