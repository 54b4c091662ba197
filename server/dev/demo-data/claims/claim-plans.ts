import type { Decision } from "@/modules/moderation/decisions";

export interface ClaimPlan {
    /** Slug of the order's treatment. */
    slug: string;
    isTestConsumer?: boolean;
    hoursAgo: number;
    reason: string;
    description: string;
    /** Percent of the amount paid. */
    requestedPercent: number;
    artworkNames?: string[];
    isOpened?: boolean;
    review?: Omit<Decision, "amount"> & { approvedPercent?: number; transferState?: "succeeded" | "failed" };
}

export const CLAIM_PLANS: ClaimPlan[] = [
    {
        slug: "double-eyelid",
        isTestConsumer: true,
        hoursAgo: 190,
        reason: "overcharge",
        description:
            "The listing included stitch removal and the follow-up visit, but I was charged for both at the desk.",
        requestedPercent: 60,
        review: {
            decision: "approve",
            approvedPercent: 50,
            reason: "Stitch removal is part of the listing. The scar gel on the receipt was an optional purchase.",
            transferState: "succeeded",
        },
    },
    {
        slug: "picosecond-laser",
        isTestConsumer: true,
        hoursAgo: 120,
        reason: "poor_result",
        description: "My spots look darker than before the session.",
        requestedPercent: 100,
        artworkNames: ["diary-skin-a-before", "diary-skin-a-day-7"],
        review: {
            decision: "reject",
            reason: "Darkening in the first weeks is a listed, temporary effect. If it remains after eight weeks, please claim again with new photos.",
        },
    },
    {
        slug: "dermal-filler",
        hoursAgo: 96,
        reason: "different_doctor",
        description: "下单时选的是主任医师，到店后被换成了另一位医生，事先没有任何告知。",
        requestedPercent: 100,
        review: { decision: "approve", transferState: "succeeded" },
    },
    {
        slug: "botulinum-toxin",
        hoursAgo: 70,
        reason: "service",
        description: "在店里等了三个小时，期间一直被推销其他项目。",
        requestedPercent: 40,
        review: { decision: "approve", transferState: "failed" },
    },
    {
        slug: "rhinoplasty",
        hoursAgo: 17,
        reason: "complication",
        description: "术后第二周鼻尖红肿发热，三甲医院诊断为感染并开了抗生素。机构不肯安排复诊。",
        requestedPercent: 100,
        artworkNames: ["diary-nose-b-day-1", "diary-nose-b-day-7"],
        isOpened: true,
    },
    {
        slug: "double-eyelid",
        hoursAgo: 9,
        reason: "poor_result",
        description:
            "The left crease is clearly higher than the right one. The clinic wants to charge for a correction.",
        requestedPercent: 80,
        artworkNames: ["diary-eye-b-before", "diary-eye-b-day-7", "diary-eye-b-day-30"],
    },
    {
        slug: "intense-pulsed-light",
        hoursAgo: 2,
        reason: "overcharge",
        description: "页面写明包含术后修复面膜，到店后却被要求另外付费。",
        requestedPercent: 50,
    },
];
