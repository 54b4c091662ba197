import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { useSignOut } from "@/hooks/useAccount";
import { useConfirm } from "@/hooks/useConfirm";

export function SessionRows(): ReactNode {
    const { t } = useTranslation("profile");
    const navigation = useNavigation();
    const confirm = useConfirm();
    const signOut = useSignOut();

    async function confirmSignOut(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("signOut.title"),
            message: t("signOut.text"),
            confirmLabel: t("signOut.action"),
            isDestructive: true,
        });
        if (isConfirmed) signOut.mutate();
    }

    return (
        <ListGroup>
            <ListRow label={t("signOut.action")} labelColor="tint" hasChevron={false} onPress={confirmSignOut} />
            <ListRow
                label={t("deletion.title")}
                labelColor="danger"
                hasChevron={false}
                onPress={() => navigation.navigate("DeleteAccount")}
            />
        </ListGroup>
    );
}
