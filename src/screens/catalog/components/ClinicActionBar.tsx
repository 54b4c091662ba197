import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { CompareButton } from "@/components/compare/CompareButton";
import { Notice } from "@/components/feedback/Notice";
import { ActionBar } from "@/components/layout/ActionBar";
import { Sheet } from "@/components/layout/Sheet";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import type { Clinic } from "@/types/catalog";
import { DoctorGroup } from "./DoctorGroup";

/** Compare, and Consult, which asks which of the clinic's doctors to write to. */
export function ClinicActionBar({ clinic }: { clinic: Clinic }): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function openChat(doctorId: string): void {
        setIsSheetOpen(false);
        requireAccount(() => navigation.navigate("Chat", { doctorId }));
    }

    return (
        <>
            <ActionBar>
                <CompareButton clinic={clinic} className="flex-1" />
                <Button
                    icon="chatbubble"
                    label={t("consult")}
                    className="flex-1"
                    onPress={() => setIsSheetOpen(true)}
                />
            </ActionBar>
            <Sheet title={t("clinic.chooseDoctor")} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
                {clinic.doctors.length === 0 && <Notice text={t("clinic.noDoctors")} />}
                <DoctorGroup doctors={clinic.doctors} onSelect={openChat} />
            </Sheet>
        </>
    );
}
