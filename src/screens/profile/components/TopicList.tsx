import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/components/icon/Icon";
import { IconTile } from "@/components/icon/IconTile";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { AppText } from "@/components/text/AppText";
import type { ColorName } from "@/theme/tokens";

export interface Topic {
    icon: IconName;
    color: ColorName;
    title: string;
    text: string;
}

export function TopicList({ topics }: { topics: Topic[] }): ReactNode {
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            {topics.map(({ icon, color, title, text }) => (
                <View key={title} className="flex-row gap-3 p-3.5">
                    <IconTile name={icon} color={color} />
                    <View className="flex-1 gap-0.5">
                        <AppText variant="subhead" weight={600}>
                            {title}
                        </AppText>
                        <AppText variant="footnote" color="labelSecondary">
                            {text}
                        </AppText>
                    </View>
                </View>
            ))}
        </ListGroup>
    );
}
