import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Avatar } from "@/components/photo/Avatar";
import { MemberList } from "@/components/provider/MemberList";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useOwnDoctor } from "@/hooks/useProviders";
import { useAnswerInvitation, useTeam } from "@/hooks/useTeams";
import type { Schemas } from "@/types/api";
import { toast } from "@/utils/toast";

type Team = Schemas["Team"];

function InvitationCard({ invitation: { id, party } }: { invitation: Team["invitations"][number] }): ReactNode {
    const { t } = useTranslation("providers");
    const navigation = useNavigation();
    const answerInvitation = useAnswerInvitation();
    return (
        <View className="rounded-card bg-surface pt-1.5">
            <ListRow
                label={party.name}
                detail={party.detail}
                leading={<Avatar name={party.name} photoKey={party.photoKey} />}
                onPress={() => navigation.navigate("ClinicDetail", { clinicId: party.id })}
            />
            <View className="flex-row gap-2.5 px-3.5 pb-3.5 pt-1.5">
                {(["decline", "accept"] as const).map((answer) => (
                    <Button
                        key={answer}
                        variant={answer === "accept" ? "filled" : "gray"}
                        size="medium"
                        label={t(`clinics.${answer}`)}
                        accessibilityLabel={`${t(`clinics.${answer}`)}: ${party.name}`}
                        isLoading={answerInvitation.isPending && answerInvitation.variables.answer === answer}
                        onPress={() => answerInvitation.mutate({ invitationId: id, answer })}
                        className="flex-1"
                    />
                ))}
            </View>
        </View>
    );
}

function LicenceNumber({ licenceNo }: { licenceNo: string }): ReactNode {
    const { t } = useTranslation("providers");

    async function copyLicenceNo(): Promise<void> {
        await setStringAsync(licenceNo);
        toast.success(t("clinics.copied"));
    }

    return (
        <>
            <GroupLabel>{t("clinics.licenceNo")}</GroupLabel>
            <ListGroup>
                <ListRow
                    label={licenceNo}
                    detail={t("clinics.howToJoin")}
                    trailing={
                        <IconButton
                            icon="copy-outline"
                            variant="tinted"
                            size={36}
                            label={t("clinics.copy")}
                            onPress={copyLicenceNo}
                        />
                    }
                />
            </ListGroup>
        </>
    );
}

function ClinicsContent({ team: { members, invitations } }: { team: Team }): ReactNode {
    const { t } = useTranslation("providers");
    const licenceNo = useOwnDoctor().data?.licenceNo;
    return (
        <>
            {members.length === 0 && invitations.length === 0 && (
                <EmptyState artworkName="clinic" title={t("clinics.emptyTitle")} text={t("clinics.emptyText")} />
            )}
            {invitations.length > 0 && <GroupLabel>{t("clinics.invitations")}</GroupLabel>}
            {invitations.map((invitation) => (
                <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {members.length > 0 && (
                <>
                    <GroupLabel>{t("clinics.members")}</GroupLabel>
                    <MemberList role="doctor" members={members} />
                </>
            )}
            {licenceNo && <LicenceNumber licenceNo={licenceNo} />}
        </>
    );
}

export function DoctorClinicsScreen(): ReactNode {
    const { t } = useTranslation("providers");
    const team = useTeam("doctor");
    return (
        <Screen title={t("clinics.title")}>
            <ScrollContent onRefresh={team.refetch}>
                <QueryBoundary query={team} skeleton={<ListRowsSkeleton leading="avatar" rowCount={3} />}>
                    {(data) => <ClinicsContent team={data} />}
                </QueryBoundary>
            </ScrollContent>
        </Screen>
    );
}
