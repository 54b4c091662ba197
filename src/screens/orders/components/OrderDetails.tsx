import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/icon/Icon";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Avatar } from "@/components/photo/Avatar";
import { GroupLabel } from "@/components/text/GroupLabel";
import type { Order } from "@/types/orders";
import { toast } from "@/utils/toast";

export function OrderDetails({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const navigation = useNavigation();
    const { clinic, doctor } = order;

    async function copyOrderId(): Promise<void> {
        await setStringAsync(order.id);
        toast.success(t("detail.copied"));
    }

    return (
        <>
            <GroupLabel>{t("detail.details")}</GroupLabel>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                <ListRow
                    icon="location"
                    label={clinic.name}
                    detail={clinic.isListed ? clinic.address : t("detail.unlisted")}
                    onPress={
                        clinic.isListed ? () => navigation.navigate("ClinicDetail", { clinicId: clinic.id }) : undefined
                    }
                />
                {doctor && (
                    <ListRow
                        leading={<Avatar name={doctor.name} photoKey={doctor.photoKey} size={30} />}
                        label={t("doctor.name", { ns: "catalog", name: doctor.name })}
                        detail={doctor.isListed ? undefined : t("detail.unlisted")}
                        onPress={
                            doctor.isListed
                                ? () => navigation.navigate("DoctorDetail", { doctorId: doctor.id })
                                : undefined
                        }
                    />
                )}
                <ListRow icon="list" iconColor="teal" label={t("detail.inclusions")} detail={order.inclusions} />
                <ListRow
                    icon="receipt"
                    iconColor="gray"
                    label={t("detail.copyOrderId")}
                    hasChevron={false}
                    trailing={<Icon name="copy-outline" size={18} color="tint" />}
                    onPress={copyOrderId}
                />
            </ListGroup>
        </>
    );
}
