import { useTranslation } from "react-i18next";
import { useUser } from "@/hooks/useAccount";
import type { Conversation } from "@/types/consultations";

/** The other participant, as the signed-in user sees them. */
export interface Counterpart {
    isDoctor: boolean;
    isVerifiedDoctor: boolean;
    /** Null after a doctor deleted their account. */
    userId: string | null;
    name: string;
    /** The name without a title, for the avatar's initial. */
    plainName: string;
    detail: string | null;
    photoKey: string | null;
}

export function useCounterpart({ patient, doctor }: Pick<Conversation, "patient" | "doctor">): Counterpart {
    const { t } = useTranslation("consultations");
    if (useUser()?.id !== patient.id) {
        const { id, nickname, avatarKey } = patient;
        return {
            isDoctor: false,
            isVerifiedDoctor: false,
            userId: id,
            name: nickname,
            plainName: nickname,
            detail: t("patient"),
            photoKey: avatarKey,
        };
    }
    return {
        isDoctor: true,
        isVerifiedDoctor: doctor.verified,
        userId: doctor.userId,
        name: t("doctor.name", { ns: "catalog", name: doctor.name }),
        plainName: doctor.name,
        detail: doctor.verified ? doctor.clinicName : t("noLongerListed"),
        photoKey: doctor.photoKey,
    };
}
