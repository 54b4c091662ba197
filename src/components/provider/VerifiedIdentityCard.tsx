import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { Card } from "@/components/layout/Card";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { selectText } from "@/utils/bilingualText";

interface VerifiedIdentityCardProps {
    provider: { name: string; nameEn: string | null; licenceNo: string };
    photoKey: string | null | undefined;
    children?: ReactNode;
}

export function VerifiedIdentityCard({ provider, photoKey, children }: VerifiedIdentityCardProps): ReactNode {
    const { t } = useTranslation("providers");
    const name = selectText(provider.name, provider.nameEn);
    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-3">
                <Avatar name={name} photoKey={photoKey} size={56} />
                <View className="flex-1 items-start gap-0.5">
                    <AppText variant="headline">{name}</AppText>
                    <AppText variant="footnote" color="labelSecondary" selectable>
                        {provider.licenceNo}
                    </AppText>
                    <Badge icon="checkmark-circle" label={t("status.verified.badge")} />
                </View>
            </View>
            {children}
        </Card>
    );
}
