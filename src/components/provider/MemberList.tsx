import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Avatar } from "@/components/photo/Avatar";
import type { Schemas } from "@/types/api";

type TeamParty = Schemas["TeamParty"];

export const AVATAR_ROW_INSET = 70;

interface MemberListProps {
    role: "clinic" | "doctor";
    members: TeamParty[];
    /** The member whose membership is being ended. */
    pendingMemberId?: string;
    onEnd(member: TeamParty): void;
}

/** A clinic's doctors or a doctor's clinics, each with the button that ends the membership. */
export function MemberList({ role, members, pendingMemberId, onEnd }: MemberListProps): ReactNode {
    const { t } = useTranslation("providers");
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
                            isLoading={pendingMemberId === member.id}
                            onPress={() => onEnd(member)}
                        />
                    }
                />
            ))}
        </ListGroup>
    );
}
