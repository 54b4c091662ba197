import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { DoctorRow } from "@/components/cards/DoctorRow";
import { CompareButton } from "@/components/compare/CompareButton";
import { Notice } from "@/components/feedback/Notice";
import { Icon } from "@/components/icon/Icon";
import { ActionBar } from "@/components/layout/ActionBar";
import { ListGroup } from "@/components/layout/ListGroup";
import { Sheet } from "@/components/layout/Sheet";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import type { Clinic } from "@/types/catalog";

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
                <ListGroup>
                    {clinic.doctors.map((doctor) => (
                        <View key={doctor.id} className="px-3.5">
                            <DoctorRow
                                doctor={doctor}
                                showsClinic={false}
                                onPress={() => openChat(doctor.id)}
                                trailing={<Icon name="chevron-forward" size={17} color="gray" />}
                            />
                        </View>
                    ))}
                </ListGroup>
            </Sheet>
        </>
    );
}
