import { randomInt } from "node:crypto";

/** Omits 0, O, 1 and I, which are easily confused. */
const ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const REDEEM_CODE_LENGTH = 8;
const POLICY_GROUP_LENGTH = 5;

function generateCharacters(length: number): string {
    return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join("");
}

export function generateRedeemCode(): string {
    return generateCharacters(REDEEM_CODE_LENGTH);
}

export function generatePolicyNumber(): string {
    return `MY-${generateCharacters(POLICY_GROUP_LENGTH)}-${generateCharacters(POLICY_GROUP_LENGTH)}`;
}
