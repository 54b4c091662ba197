import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RatingLine } from "@/components/cards/RatingLine";
import { Badge } from "@/components/feedback/Badge";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { ListGroup } from "@/components/layout/ListGroup";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useClinic } from "@/hooks/useClinics";
import type { ScreenProps } from "@/navigation/types";
import type { Clinic } from "@/types/catalog";
import { getOpeningStatus } from "@/utils/openingHours";
import { joinDetails } from "@/utils/text";
import { AboutSection } from "./components/AboutSection";
import { ClinicActionBar } from "./components/ClinicActionBar";
import { ClinicAddress } from "./components/ClinicAddress";
import { DetailBoundary } from "./components/DetailBoundary";
import { DetailTitle } from "./components/DetailTitle";
import { DiaryStrip } from "./components/DiaryStrip";
import { DoctorTile } from "./components/DoctorTile";
import { FavouriteButton } from "./components/FavouriteButton";
import { HeroLayout } from "./components/HeroLayout";
import { HeroSkeleton } from "./components/HeroSkeleton";
import { LicenceRow } from "./components/LicenceRow";
import { ListingPreview } from "./components/ListingPreview";
import { MatchRatesCard } from "./components/MatchRatesCard";
import { OpeningHoursSection } from "./components/OpeningHoursSection";
import { ShareButton } from "./components/ShareButton";

function ClinicTitle({ clinic }: { clinic: Clinic }): ReactNode {
    const { t } = useTranslation("catalog");
    const { state, ...statusValues } = getOpeningStatus(clinic.openingHours, new Date());
    const details = joinDetails(
        clinic.diaryCount > 0 && t("diaryCount", { count: clinic.diaryCount }),
        clinic.openingHours.length > 0 && t(`clinic.status.${state}`, statusValues),
    );
    return (
        <DetailTitle
            title={clinic.name}
            badge={clinic.curated && <Badge tone="warning" icon="ribbon" label={t("badges.curated")} />}
        >
            <RatingLine clinic={clinic} details={details} numberOfLines={2} />
        </DetailTitle>
    );
}

export function ClinicDetailScreen({ route }: ScreenProps<"ClinicDetail">): ReactNode {
    const { clinicId } = route.params;
    const { t } = useTranslation("catalog");
    const clinicQuery = useClinic(clinicId);

    return (
        <DetailBoundary query={clinicQuery} title={t("clinic.title")} loadingScreen={<HeroSkeleton />}>
            {(clinic) => (
                <HeroLayout
                    title={clinic.name}
                    photoKeys={clinic.photoKeys}
                    headerRight={
                        <>
                            <ShareButton title={clinic.name} path={`clinics/${clinicId}`} />
                            <FavouriteButton type="clinic" id={clinicId} />
                        </>
                    }
                    footer={<ClinicActionBar clinic={clinic} />}
                >
                    <ClinicTitle clinic={clinic} />
                    <ListGroup separatorInset={0}>
                        <LicenceRow label={t("clinic.licence")} provider={clinic} />
                        <ClinicAddress clinic={clinic} />
                    </ListGroup>

                    <SectionHeader title={t("matchRates.title")} />
                    <MatchRatesCard clinic={clinic} />

                    {clinic.doctors.length > 0 && (
                        <>
                            <SectionHeader title={t("clinic.doctors")} />
                            <HorizontalScroller className="gap-2">
                                {clinic.doctors.map((doctor) => (
                                    <DoctorTile key={doctor.id} doctor={doctor} />
                                ))}
                            </HorizontalScroller>
                        </>
                    )}

                    <ListingPreview filter={{ clinicId }} totalCount={clinic.listingCount} />
                    <DiaryStrip title={t("diariesTitle")} filter={{ clinicId }} />
                    <OpeningHoursSection openingHours={clinic.openingHours} />
                    <AboutSection text={clinic.description} />
                </HeroLayout>
            )}
        </DetailBoundary>
    );
}
