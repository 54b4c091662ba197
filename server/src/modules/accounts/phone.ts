import { z } from "@hono/zod-openapi";
import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { normalizeCode } from "@/utils/typed-input";

/** Accepts a mainland China mobile number in any common spelling and yields E.164. */
export const phoneSchema = z
    .string()
    .max(40)
    .transform((input, context) => {
        const phoneNumber = parsePhoneNumberFromString(normalizeCode(input), "CN");
        if (phoneNumber?.country === "CN" && phoneNumber.isValid()) return phoneNumber.number.toString();
        context.addIssue({ code: "custom", message: "invalid_phone" });
        return z.NEVER;
    })
    .openapi({ type: "string", example: "138 0013 8000" });
