import { z } from "@hono/zod-openapi";
import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

/** Accepts a mainland China mobile number in any common spelling and yields E.164. */
export const phoneSchema = z
    .string()
    .max(40)
    .transform((input, context) => {
        const phoneNumber = parsePhoneNumberFromString(input.normalize("NFKC").replace(/[\s\p{Cf}]/gu, ""), "CN");
        if (phoneNumber?.country === "CN" && phoneNumber.isValid()) return phoneNumber.number.toString();
        context.addIssue({ code: "custom", message: "invalid_phone" });
        return z.NEVER;
    })
    .openapi({ type: "string", example: "138 0013 8000" });
