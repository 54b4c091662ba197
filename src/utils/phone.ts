/** Shows a mobile number in any spelling as "138 •••• 0426". */
export function maskPhone(phone: string): string {
    const digits = phone.normalize("NFKC").replace(/\D/g, "").slice(-11);
    return `${digits.slice(0, 3)} •••• ${digits.slice(-4)}`;
}
