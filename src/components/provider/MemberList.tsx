import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Avatar } from "@/components/photo/Avatar";
import { useEndMembership } from "@/hooks/useTeams";
import type { Schemas } from "@/types/api";

export const AVATAR_ROW_INSET = 70;

interface MemberListProps {
    role: "clinic" | "doctor";
    members: Schemas["TeamParty"][];
}

/** A clinic's doctors or a doctor's clinics, each with the button that ends the membership. */
export function MemberList({ role, members }: MemberListProps): ReactNode {
    const { t } = useTranslation("providers");
    const endMembership = useEndMembership(role);
    const actionLabel = t(`membership.${role}.action`);
    return (
        <ListGroup separatorInset={AVATAR_ROW_INSET}>
            {members.map((member) => (
                <ListRow
                    key={member.id}
                    label={member.name}
                    detail={member.detail}
                    leading={<Avatar name={member.name} photoKey={member.photoKey} />}
                    trailing={
                        <Button
                            variant="gray"
                            size="small"
                            label={actionLabel}
                            accessibilityLabel={`${actionLabel}: ${member.name}`}
                            isLoading={endMembership.isPending && endMembership.variables.id === member.id}
                            onPress={() => endMembership.mutate(member)}
                        />
                    }
                />
            ))}
        </ListGroup>
    );
}
