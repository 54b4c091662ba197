import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ActionBar } from "@/components/layout/ActionBar";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Avatar } from "@/components/photo/Avatar";
import { AVATAR_ROW_INSET, MemberList } from "@/components/provider/MemberList";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useCancelInvitation, useTeam } from "@/hooks/useTeams";
import type { Schemas } from "@/types/api";
import { InviteDoctorSheet } from "./components/InviteDoctorSheet";

function SentInvitationRow({ invitation }: { invitation: Schemas["Team"]["invitations"][number] }): ReactNode {
    const { t } = useTranslation("clinic");
    const { formatDate } = useDateFormat();
    const cancelInvitation = useCancelInvitation();
    const { name, photoKey } = invitation.party;
    return (
        <ListRow
            label={name}
            detail={t("doctors.invitedOn", { date: formatDate(invitation.createdAt, "day") })}
            leading={<Avatar name={name} photoKey={photoKey} />}
            trailing={
                <Button
                    variant="gray"
                    size="small"
                    label={t("doctors.cancel")}
                    accessibilityLabel={t("doctors.cancelFor", { name })}
                    isLoading={cancelInvitation.isPending}
                    onPress={() => cancelInvitation.mutate(invitation.id)}
                />
            }
        />
    );
}

function TeamContent({ team: { members, invitations } }: { team: Schemas["Team"] }): ReactNode {
    const { t } = useTranslation("clinic");
    if (members.length === 0 && invitations.length === 0) {
        return <EmptyState artworkName="consultation" title={t("doctors.emptyTitle")} text={t("doctors.emptyText")} />;
    }
    return (
        <>
            {invitations.length > 0 && (
                <>
                    <GroupLabel>{t("doctors.invitations")}</GroupLabel>
                    <ListGroup separatorInset={AVATAR_ROW_INSET}>
                        {invitations.map((invitation) => (
                            <SentInvitationRow key={invitation.id} invitation={invitation} />
                        ))}
                    </ListGroup>
                </>
            )}
            {members.length > 0 && (
                <>
                    <GroupLabel>{t("doctors.team")}</GroupLabel>
                    <MemberList role="clinic" members={members} />
                </>
            )}
        </>
    );
}

export function ClinicDoctorsScreen(): ReactNode {
    const { t } = useTranslation("clinic");
    const team = useTeam("clinic");
    const [isInviting, setIsInviting] = useState(false);
    return (
        <Screen
            title={t("doctors.title")}
            footer={
                <ActionBar>
                    <Button
                        icon="person-add"
                        label={t("doctors.invite")}
                        onPress={() => setIsInviting(true)}
                        className="flex-1"
                    />
                </ActionBar>
            }
        >
            <ScrollContent onRefresh={team.refetch}>
                <QueryBoundary query={team} skeleton={<ListRowsSkeleton leading="avatar" rowCount={3} />}>
                    {(data) => <TeamContent team={data} />}
                </QueryBoundary>
            </ScrollContent>
            <InviteDoctorSheet isOpen={isInviting} onClose={() => setIsInviting(false)} />
        </Screen>
    );
}
