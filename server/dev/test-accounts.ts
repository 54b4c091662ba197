import type { Role } from "@/http/router";

/** The test logins of the demo data. */
export const TEST_ACCOUNTS = {
    consumer: { role: "consumer", phone: "+8613800000001" },
    secondConsumer: { role: "consumer", phone: "+8613800000002" },
    doctor: { role: "doctor", phone: "+8613800000003" },
    clinic: { role: "clinic", phone: "+8613800000004" },
    secondClinic: { role: "clinic", phone: "+8613800000005" },
    reviewer: { role: "reviewer", phone: "+8613800000006" },
} satisfies Record<string, { role: Role; phone: string }>;

export const TEST_PHONES = Object.values(TEST_ACCOUNTS).map(({ phone }) => phone);
