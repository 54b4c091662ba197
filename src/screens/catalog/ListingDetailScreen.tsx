import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { InclusionList } from "@/components/cards/InclusionList";
import { InsuredBadge } from "@/components/cards/InsuredBadge";
import { Notice } from "@/components/feedback/Notice";
import { Icon } from "@/components/icon/Icon";
import { Card } from "@/components/layout/Card";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useListing } from "@/hooks/useListings";
import type { ScreenProps } from "@/navigation/types";
import { formatYuan } from "@/utils/money";
import { ClinicLinkRow } from "./components/ClinicLinkRow";
import { DetailBoundary } from "./components/DetailBoundary";
import { DetailTitle } from "./components/DetailTitle";
import { DiaryStrip } from "./components/DiaryStrip";
import { DoctorGroup } from "./components/DoctorGroup";
import { HeroLayout } from "./components/HeroLayout";
import { HeroSkeleton } from "./components/HeroSkeleton";
import { MatchRatesCard } from "./components/MatchRatesCard";
import { ProtectionSection } from "./components/ProtectionSection";
import { PurchaseBar } from "./components/PurchaseBar";
import { ShareButton } from "./components/ShareButton";
import { TreatmentFigures } from "./components/TreatmentFigures";

export function ListingDetailScreen({ route, navigation }: ScreenProps<"ListingDetail">): ReactNode {
    const { t } = useTranslation("catalog");
    const listingQuery = useListing(route.params.listingId);

    return (
        <DetailBoundary query={listingQuery} title={t("listing.title")} loadingScreen={<HeroSkeleton />}>
            {(listing) => (
                <HeroLayout
                    title={listing.title}
                    photoKeys={[listing.treatment.photoKey, listing.clinic.photoKey].filter(
                        (photoKey) => photoKey !== null,
                    )}
                    headerRight={<ShareButton title={listing.title} path={`listings/${listing.id}`} />}
                    footer={<PurchaseBar listing={listing} />}
                >
                    <DetailTitle title={listing.title} badge={listing.insured && <InsuredBadge />}>
                        <AppText variant="title3">{formatYuan(listing.priceCny)}</AppText>
                        {listing.lowestRecentPrice !== null && (
                            <View className="flex-row items-center gap-1.5">
                                <Icon name="time-outline" size={15} color="labelSecondary" />
                                <AppText variant="footnote" color="labelSecondary" className="flex-1">
                                    {t("price.lowestRecent", { amount: formatYuan(listing.lowestRecentPrice) })}
                                </AppText>
                            </View>
                        )}
                    </DetailTitle>
                    <ListGroup separatorInset={ICON_ROW_INSET}>
                        <ClinicLinkRow clinic={listing.clinic} />
                        <ListRow
                            icon="book"
                            iconColor="violet"
                            label={listing.treatment.name}
                            detail={t("listing.aboutTreatment")}
                            onPress={() => navigation.navigate("TreatmentDetail", { treatmentId: listing.treatmentId })}
                        />
                    </ListGroup>
                    <TreatmentFigures treatment={listing} durationMinutes={listing.durationMinutes} />
                    <Notice tone="warning" lead={t("treatment.risks")} text={listing.risks} />

                    <SectionHeader title={t("listing.included")} />
                    <Card>
                        <InclusionList inclusions={listing.inclusions} />
                    </Card>

                    {listing.doctors.length > 0 && (
                        <>
                            <SectionHeader title={t("listing.doctors")} />
                            <DoctorGroup doctors={listing.doctors} />
                        </>
                    )}

                    <SectionHeader title={t("matchRates.title")} />
                    <MatchRatesCard clinic={listing.clinic} />
                    <ProtectionSection isInsured={listing.insured} />
                    <DiaryStrip
                        title={t("diariesTitle")}
                        filter={{ treatmentId: listing.treatmentId, clinicId: listing.clinicId }}
                    />
                </HeroLayout>
            )}
        </DetailBoundary>
    );
}
