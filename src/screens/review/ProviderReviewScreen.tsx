import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/Card";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { useReviewProvider } from "@/hooks/useReviewCatalog";
import type { ScreenProps } from "@/navigation/types";
import { getProviderStatus } from "@/utils/providerStatus";
import { CaseFrame } from "./components/CaseFrame";
import { CaseSummaryHeader } from "./components/CaseSummaryHeader";
import { CurationSwitch } from "./components/providers/CurationSwitch";
import { ProviderActions } from "./components/providers/ProviderActions";
import { ProviderEvidence } from "./components/providers/ProviderEvidence";
import { ProviderStatusBadge } from "./components/providers/ProviderStatusBadge";
import { ReinstatementButton } from "./components/providers/ReinstatementButton";
import { RevocationButton } from "./components/providers/RevocationButton";
import { isAwaitingReview } from "./components/providers/submission";
import { useProviderSummary } from "./components/providers/useProviderSummary";

export function ProviderReviewScreen({ route, navigation }: ScreenProps<"ProviderReview">): ReactNode {
    const { t } = useTranslation("review");
    const { type, id } = route.params;
    const query = useReviewProvider(route.params);
    const getSummary = useProviderSummary();
    const actions = query.data && isAwaitingReview(query.data) && (
        <ProviderActions provider={query.data} onDecided={navigation.goBack} />
    );

    function openPublicPage(): void {
        if (type === "clinic") navigation.navigate("ClinicDetail", { clinicId: id });
        else navigation.navigate("DoctorDetail", { doctorId: id });
    }

    return (
        <CaseFrame title={t(`provider.types.${type}`)} query={query} actions={actions}>
            {(provider) => (
                <>
                    <Card className="gap-3">
                        <CaseSummaryHeader
                            summary={getSummary(provider)}
                            status={<ProviderStatusBadge provider={provider} />}
                        />
                        <ProviderEvidence provider={provider} />
                    </Card>
                    {provider.verification === "verified" && (
                        <>
                            <ListGroup separatorInset={ICON_ROW_INSET}>
                                {provider.type === "clinic" && (
                                    <CurationSwitch key={String(provider.curated)} clinic={provider} />
                                )}
                                <ListRow icon="eye" label={t("provider.viewPublicPage")} onPress={openPublicPage} />
                            </ListGroup>
                            <RevocationButton provider={provider} />
                        </>
                    )}
                    {getProviderStatus(provider) === "revoked" && <ReinstatementButton provider={provider} />}
                </>
            )}
        </CaseFrame>
    );
}
