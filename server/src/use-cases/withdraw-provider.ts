import { and, eq, inArray, isNull, sql, type SQL } from "drizzle-orm";
import type { Database, Transaction } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { toLocalizedText } from "@/locales/locale";
import { findOwnDoctor } from "@/modules/catalog/management/own-providers";
import { lockClinic, lockDoctor, rejectClinic, rejectDoctor } from "@/modules/catalog/management/verification";
import {
    deactivateListings,
    isActiveListingOf,
    removeMembership,
    type ProviderScope,
} from "@/modules/catalog/management/withdrawal";
import { listOperatorUserIds } from "@/modules/catalog/staff";
import {
    clinicDoctors,
    clinicOperators,
    clinics,
    doctors,
    listings,
    type ClinicRow,
    type DoctorRow,
} from "@/modules/catalog/tables";
import { endDoctorConversationAccess } from "@/modules/consultations/doctor-access";
import { createNotification } from "@/modules/notifications/create-notification";
import { cancelUnpaidOrder } from "@/modules/orders/cancellation";
import { refundInFull } from "@/modules/orders/refunds/refunds";
import { getReturnableAmount } from "@/modules/orders/rules";
import { OPEN_ORDER_STATES, orders, type OrderRow } from "@/modules/orders/tables";
import { formatYuan } from "@/utils/money";

export interface Membership {
    clinicId: string;
    doctorId: string;
}

interface WithdrawalPreview {
    activeListingCount: number;
    unpaidOrderCount: number;
    paidOrderCount: number;
    refundAmount: number;
}

/** A redeemed order can also be `refund_requested`; its claim stays with the reviewers. */
function isUnfulfilledOrder({ clinicId, doctorId }: ProviderScope): SQL | undefined {
    return and(
        inArray(orders.state, OPEN_ORDER_STATES),
        isNull(orders.redeemedAt),
        clinicId ? eq(orders.clinicId, clinicId) : undefined,
        doctorId ? eq(orders.doctorId, doctorId) : undefined,
    );
}

export async function previewWithdrawal(database: Database, scope: ProviderScope): Promise<WithdrawalPreview> {
    const orderTotals = await database
        .select({
            unpaidOrderCount: sql`count(*) filter (where ${orders.state} = 'pending_payment')`.mapWith(Number),
            paidOrderCount: sql`count(*) filter (where ${orders.state} <> 'pending_payment')`.mapWith(Number),
            refundAmount: sql`coalesce(sum(${orders.paid} - ${orders.refunded} - ${orders.compensated}), 0)`.mapWith(
                Number,
            ),
        })
        .from(orders)
        .where(isUnfulfilledOrder(scope));
    const activeListingCount = await database.$count(listings, isActiveListingOf(scope));
    return { activeListingCount, ...getSingleRow(orderTotals) };
}

async function closeOrder(transaction: Transaction, order: OrderRow, now: Date): Promise<void> {
    const isUnpaid = order.state === "pending_payment";
    if (isUnpaid) await cancelUnpaidOrder(transaction, order, now);
    else await refundInFull(transaction, order, now);
    if (!order.userId) return;
    await createNotification(
        transaction,
        {
            userId: order.userId,
            kind: isUnpaid ? "withdrawn_order_cancelled" : "withdrawn_order_refunded",
            parameters: { amount: formatYuan(getReturnableAmount(order)) },
            link: { type: "order", id: order.id },
        },
        now,
    );
}

/** Deactivates the listings in `scope`, closes their unfulfilled orders and returns the sum refunded. */
async function withdrawOffers(transaction: Transaction, scope: ProviderScope, now: Date): Promise<number> {
    // Listings first: the update waits for each checkout in progress, so the next statement sees its order.
    await deactivateListings(transaction, scope);
    const unfulfilledOrders = await transaction
        .select()
        .from(orders)
        .where(isUnfulfilledOrder(scope))
        .orderBy(orders.id)
        .for("no key update");
    for (const order of unfulfilledOrders) await closeOrder(transaction, order, now);
    return unfulfilledOrders.reduce((total, order) => total + getReturnableAmount(order), 0);
}

async function notifyClinicOfWithdrawnDoctor(transaction: Transaction, clinicId: string, now: Date): Promise<void> {
    for (const userId of await listOperatorUserIds(transaction, clinicId)) {
        const link = { type: "clinic_doctors" } as const;
        await createNotification(transaction, { userId, kind: "clinic_doctor_withdrawn", link }, now);
    }
}

async function notifyDoctorOfEndedMembership(
    transaction: Transaction,
    { clinicId, doctorId }: Membership,
    now: Date,
): Promise<void> {
    const clinic = getSingleRow(await transaction.select().from(clinics).where(eq(clinics.id, clinicId)));
    const { userId } = getSingleRow(await transaction.select().from(doctors).where(eq(doctors.id, doctorId)));
    if (!userId) return;
    const parameters = { clinic: toLocalizedText(clinic.name, clinic.nameEn) };
    await createNotification(transaction, { userId, kind: "clinic_membership_ended", parameters }, now);
}

/** Hides the locked `clinic` and withdraws its offers. Returns the sum refunded. */
export async function revokeClinic(
    transaction: Transaction,
    clinic: ClinicRow,
    reason: string | null,
    now: Date,
): Promise<number> {
    await rejectClinic(transaction, clinic, reason);
    return withdrawOffers(transaction, { clinicId: clinic.id }, now);
}

/** Hides the locked `doctor`, ends their access to conversations and withdraws their offers. Returns the sum refunded. */
export async function revokeDoctor(
    transaction: Transaction,
    doctor: DoctorRow,
    reason: string | null,
    now: Date,
): Promise<number> {
    await rejectDoctor(transaction, doctor, reason);
    await endDoctorConversationAccess(transaction, doctor.id, now);
    const memberships = await transaction.select().from(clinicDoctors).where(eq(clinicDoctors.doctorId, doctor.id));
    for (const { clinicId } of memberships) await notifyClinicOfWithdrawnDoctor(transaction, clinicId, now);
    return withdrawOffers(transaction, { doctorId: doctor.id }, now);
}

/** Ends `membership`, withdraws the doctor's offers at that clinic, and notifies the other side. */
export async function endMembership(
    transaction: Transaction,
    membership: Membership,
    endedBy: "clinic" | "doctor",
    now: Date,
): Promise<void> {
    await removeMembership(transaction, membership);
    await withdrawOffers(transaction, membership, now);
    if (endedBy === "doctor") await notifyClinicOfWithdrawnDoctor(transaction, membership.clinicId, now);
    else await notifyDoctorOfEndedMembership(transaction, membership, now);
}

/** Withdraws the doctor whose account is `userId`, and the clinic whose last operator it is, before its deletion. */
export async function withdrawProviderAccount(transaction: Transaction, userId: string, now: Date): Promise<void> {
    const ownDoctor = await findOwnDoctor(transaction, userId);
    const doctor = ownDoctor && (await lockDoctor(transaction, ownDoctor.id));
    if (doctor?.verification === "verified") await revokeDoctor(transaction, doctor, null, now);

    const [operator] = await transaction.select().from(clinicOperators).where(eq(clinicOperators.userId, userId));
    if (!operator) return;
    const clinic = await lockClinic(transaction, operator.clinicId);
    const operatorIds = await listOperatorUserIds(transaction, clinic.id);
    if (operatorIds.length === 1) await revokeClinic(transaction, clinic, null, now);
}
