import { useUser } from "@/hooks/useAccount";

/** False for clinic and doctor accounts. A guest can write after signing in. */
export function useCanWriteDiary(): boolean {
    const role = useUser()?.role;
    return role !== "clinic" && role !== "doctor";
}
