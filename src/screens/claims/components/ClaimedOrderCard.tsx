import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";

interface ClaimedOrderCardProps {
    order: Pick<Schemas["Order"], "title" | "clinicName" | "photoKey" | "paid">;
    onPress?: () => void;
}

export function ClaimedOrderCard({ order, onPress }: ClaimedOrderCardProps): ReactNode {
    const { t } = useTranslation("claims");
    return (
        <ListGroup>
            <ListRow
                label={order.title}
                detail={`${order.clinicName}\n${t("form.paidOnline", { amount: formatYuan(order.paid) })}`}
                leading={
                    <RemotePhoto
                        photoKey={order.photoKey}
                        displayWidth={56}
                        className="my-1.5 h-14 w-14 rounded-notice"
                    />
                }
                onPress={onPress}
            />
        </ListGroup>
    );
}
