import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

export interface CaseHeaderProps {
    picture: ReactNode;
    title: string;
    detail: string;
    /** Moves below the detail on a narrow screen. */
    trailing?: ReactNode;
    detailLineCount?: number;
}

export function CaseHeader({ picture, title, detail, trailing, detailLineCount }: CaseHeaderProps): ReactNode {
    const isNarrow = useIsNarrowScreen();
    return (
        <View className="flex-row items-center gap-3">
            {picture}
            <View className="flex-1">
                <AppText variant="callout" weight={600}>
                    {title}
                </AppText>
                <AppText variant="footnote" color="labelSecondary" numberOfLines={detailLineCount}>
                    {detail}
                </AppText>
                {isNarrow && trailing ? <View className="flex-row pt-1">{trailing}</View> : null}
            </View>
            {!isNarrow && trailing}
        </View>
    );
}

export function WaitingBadge({ since }: { since: string }): ReactNode {
    const { formatElapsed } = useDateFormat();
    return <Badge tone="warning" icon="time" label={formatElapsed(since)} />;
}
