import { beforeEach, expect, it } from "vitest";
import { loadReferenceData } from "@/modules/catalog/reference-data/load";
import { ORDER_STATES } from "@/modules/orders/tables";
import { seedDemoData } from "../dev/demo-data/seed";
import { TEST_ACCOUNTS } from "../dev/test-accounts";
import { guestClient } from "./support/api-client";
import { database, dependencies, SHANGHAI } from "./support/test-server";

/** Each statement selects the rows that break the rule. */
const VIOLATION_STATEMENTS = {
    "an order's state is that of its last event": `select from orders where state <> (
            select to_state from order_events where order_id = orders.id order by created_at desc, id desc limit 1)`,
    "no event is in the future": "select from order_events where created_at > $1",
    "reserved amounts equal the transfers": `select from orders where refunded + compensated <> (
            select coalesce(sum(amount), 0) from transfers where order_id = orders.id and type <> 'surplus_return')`,
    "paid equals the successful charges": `select from orders where paid <> (
            select coalesce(sum(amount), 0) from payments where order_id = orders.id and state = 'succeeded')`,
    "exactly the paid, insured orders have a policy": `select from orders
            where (insured and paid_at is not null) <> exists (select from insurance_policies where order_id = orders.id)`,
    "exactly the refunded orders have a void policy": `select from orders join insurance_policies on order_id = orders.id
            where (orders.state = 'refunded') <> (insurance_policies.state = 'void')`,
    "a buyer is an adult": `select from orders join users on users.id = user_id
            where birth_date is null or birth_date + interval '18 years' > orders.created_at`,
    "an order follows its account, listing and clinic": `select from orders join users on users.id = user_id
            join listings on listings.id = listing_id join clinics on clinics.id = orders.clinic_id
            where orders.created_at < greatest(users.created_at, listings.created_at, clinics.verified_at)`,
    "a doctor has no overlapping confirmed bookings": `select from orders first join orders second using (doctor_id, booking_status)
            where booking_status = 'confirmed' and first.id <> second.id and first.booking_at <= second.booking_at
            and second.booking_at < first.booking_at + first.duration_minutes * interval '1 minute'`,
    "compensation is claimed within 90 days of redemption": `select from claims join orders on orders.id = order_id
            where type = 'compensation' and claims.created_at not between redeemed_at and redeemed_at + interval '90 days'`,
    "an active listing names verified members of its clinic": `select from listings, unnest(doctor_ids) as named_id
            where active and not exists (select from clinic_doctors join doctors on doctors.id = doctor_id
            where clinic_id = listings.clinic_id and doctor_id = named_id and verification = 'verified')`,
    "a verified entry is not dated before its day of recovery": `select from diary_entries join diaries on diaries.id = diary_id
            join orders on orders.id = order_id where diary_entries.created_at < redeemed_at + day_number * interval '1 day'`,
    "a diary's totals equal its likes and comments": `select from diaries
            where like_count <> (select count(*) from diary_likes where diary_id = diaries.id)
            or comment_count <> (select count(*) from diary_comments where diary_id = diaries.id)`,
    "each test operator has an insured listing that takes a deposit": `select from clinic_operators join users on users.id = user_id
            where phone in ('${TEST_ACCOUNTS.clinic.phone}', '${TEST_ACCOUNTS.secondClinic.phone}') and not exists (
            select from listings where clinic_id = clinic_operators.clinic_id and active and insured and deposit_cny > 0)`,
};

beforeEach(async () => {
    await loadReferenceData(dependencies);
    await seedDemoData(dependencies);
}, 180_000);

it("obeys the business rules", async () => {
    const violations = [];

    for (const [rule, statement] of Object.entries(VIOLATION_STATEMENTS)) {
        const { rowCount } = await database.$client.query(
            statement,
            statement.includes("$1") ? [dependencies.clock.now()] : [],
        );
        if (rowCount) violations.push({ rule, rowCount });
    }

    expect(violations).toEqual([]);
});

it("gives the test consumer an order in every state", async () => {
    const { rows } = await database.$client.query(
        "select distinct state from orders join users on users.id = user_id where phone = $1",
        [TEST_ACCOUNTS.consumer.phone],
    );

    expect(rows.map(({ state }) => state).sort()).toEqual([...ORDER_STATES].sort());
});

it("offers every reference treatment in Shanghai", async () => {
    const response = await guestClient.get(`/treatments?cityCode=${SHANGHAI}&limit=100`);

    expect(response.body.items).toHaveLength(25);
    expect(response.body.items).not.toContainEqual(expect.objectContaining({ priceRange: null }));
});
