import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AppText } from "@/components/text/AppText";
import { useApplications } from "@/hooks/useProviders";
import { artwork } from "@/theme/artwork";
import type { Schemas } from "@/types/api";
import { getProviderStatus } from "@/utils/providerStatus";
import { APPLICATION_ROUTES, ApplicationStatusCard } from "./components/ApplicationStatusCard";
import { ApplicationSteps } from "./components/ApplicationSteps";

const KINDS = ["doctor", "clinic"] as const;
const KIND_ICONS = {
    doctor: { icon: "medkit", iconColor: "teal" },
    clinic: { icon: "business", iconColor: "tintFill" },
} as const;

function KindChoices({ kinds }: { kinds: readonly (typeof KINDS)[number][] }): ReactNode {
    const { t } = useTranslation("providers");
    const navigation = useNavigation();
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            {kinds.map((kind) => (
                <ListRow
                    key={kind}
                    {...KIND_ICONS[kind]}
                    label={t(`kinds.${kind}.apply`)}
                    detail={t(`kinds.${kind}.requirement`)}
                    onPress={() => navigation.navigate(APPLICATION_ROUTES[kind])}
                />
            ))}
        </ListGroup>
    );
}

function Introduction(): ReactNode {
    const { t } = useTranslation("providers");
    return (
        <>
            <View className="overflow-hidden rounded-card bg-surface">
                <DecorativeImage source={artwork.consultation} style={{ height: 150 }} />
                <View className="gap-1 p-3.5">
                    <AppText variant="title3" role="heading">
                        {t("join.headline")}
                    </AppText>
                    <AppText variant="subhead" color="labelSecondary">
                        {t("join.text")}
                    </AppText>
                </View>
            </View>
            <KindChoices kinds={KINDS} />
            <ApplicationSteps completedCount={0} />
        </>
    );
}

function ApplicationOverview({ applications }: { applications: Schemas["Applications"] }): ReactNode {
    const submitted = KINDS.flatMap((kind) => (applications[kind] ? [{ kind, application: applications[kind] }] : []));
    if (submitted.length === 0) return <Introduction />;

    // An account may apply for the other kind only while it has no open, verified or revoked application.
    const exclusiveApplications = submitted.filter(({ application }) => getProviderStatus(application) !== "rejected");
    const canApplyForOtherKind = exclusiveApplications.length === 0;
    return (
        <>
            {(canApplyForOtherKind ? submitted : exclusiveApplications).map((entry) => (
                <ApplicationStatusCard key={entry.kind} {...entry} />
            ))}
            {canApplyForOtherKind && <KindChoices kinds={KINDS.filter((kind) => !applications[kind])} />}
        </>
    );
}

function OverviewSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            <SkeletonBlock className="h-64 rounded-card" />
            <SkeletonBlock className="h-28 rounded-card" />
            <SkeletonBlock className="mt-7 h-40 rounded-card" />
        </Skeleton>
    );
}

export function ProviderApplicationScreen(): ReactNode {
    const { t } = useTranslation("providers");
    const applications = useApplications();
    return (
        <Screen title={t("join.title")}>
            <ScrollContent onRefresh={applications.refetch}>
                <QueryBoundary query={applications} skeleton={<OverviewSkeleton />}>
                    {(data) => <ApplicationOverview applications={data} />}
                </QueryBoundary>
            </ScrollContent>
        </Screen>
    );
}
