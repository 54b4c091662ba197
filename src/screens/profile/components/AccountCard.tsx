import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { ListGroup } from "@/components/layout/ListGroup";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { useCity } from "@/hooks/useCity";
import type { User } from "@/types/api";
import { maskPhone } from "@/utils/phone";
import { joinDetails } from "@/utils/text";

export function AccountCard({ user, children }: { user: User; children?: ReactNode }): ReactNode {
    const { t } = useTranslation("profile");
    const navigation = useNavigation();
    const city = useCity();
    return (
        <ListGroup>
            <Touchable
                feedback="fade"
                accessibilityHint={t("account.title")}
                onPress={() => navigation.navigate("EditAccount")}
                className="flex-row items-center gap-3 p-3.5"
            >
                <Avatar name={user.nickname} photoKey={user.avatarKey} size={58} />
                <View className="flex-1">
                    <AppText variant="title3" numberOfLines={2}>
                        {user.nickname}
                    </AppText>
                    <AppText variant="footnote" color="labelSecondary">
                        {joinDetails(
                            maskPhone(user.phone),
                            user.role === "consumer" ? city.name : t(`roles.${user.role}`),
                        )}
                    </AppText>
                </View>
                <Icon name="chevron-forward" size={17} color="gray" />
            </Touchable>
            {children}
        </ListGroup>
    );
}
