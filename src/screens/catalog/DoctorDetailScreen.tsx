import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { ActionBar } from "@/components/layout/ActionBar";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useDoctor } from "@/hooks/useDoctors";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import type { ScreenProps } from "@/navigation/types";
import { AboutSection } from "./components/AboutSection";
import { ClinicLinkRow } from "./components/ClinicLinkRow";
import { DetailBoundary } from "./components/DetailBoundary";
import { DiaryStrip } from "./components/DiaryStrip";
import { DoctorProfileCard } from "./components/DoctorProfileCard";
import { DoctorSkeleton } from "./components/DoctorSkeleton";
import { FavouriteButton } from "./components/FavouriteButton";
import { LicenceRow } from "./components/LicenceRow";
import { ListingPreview } from "./components/ListingPreview";
import { ShareButton } from "./components/ShareButton";

export function DoctorDetailScreen({ route, navigation }: ScreenProps<"DoctorDetail">): ReactNode {
    const { doctorId } = route.params;
    const { t } = useTranslation("catalog");
    const requireAccount = useRequireAccount();
    const doctorQuery = useDoctor(doctorId);

    return (
        <DetailBoundary query={doctorQuery} title={t("doctor.title")} loadingScreen={<DoctorSkeleton />}>
            {(doctor) => (
                <Screen
                    headerRight={
                        <>
                            <ShareButton title={t("doctor.name", { name: doctor.name })} path={`doctors/${doctorId}`} />
                            <FavouriteButton type="doctor" id={doctorId} />
                        </>
                    }
                    footer={
                        <ActionBar>
                            <Button
                                icon="chatbubble"
                                label={t("doctor.consult", { name: doctor.name })}
                                className="flex-1"
                                onPress={() => requireAccount(() => navigation.navigate("Chat", { doctorId }))}
                            />
                        </ActionBar>
                    }
                >
                    <ScrollContent onRefresh={doctorQuery.refetch}>
                        <DoctorProfileCard doctor={doctor} />
                        <ListGroup separatorInset={ICON_ROW_INSET}>
                            <LicenceRow label={t("doctor.licence")} provider={doctor} />
                            {doctor.clinics.map((clinic) => (
                                <ClinicLinkRow key={clinic.id} clinic={clinic} />
                            ))}
                        </ListGroup>
                        <DiaryStrip title={t("casesTitle")} filter={{ doctorId, isCase: true }} />
                        <ListingPreview filter={{ doctorId }} />
                        <DiaryStrip title={t("diariesTitle")} filter={{ doctorId, isCase: false }} />
                        <AboutSection text={doctor.biography} />
                    </ScrollContent>
                </Screen>
            )}
        </DetailBoundary>
    );
}
