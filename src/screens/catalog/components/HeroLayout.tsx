import { useQueryClient } from "@tanstack/react-query";
import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "@/components/button/BackButton";
import { OfflineNotice } from "@/components/feedback/OfflineNotice";
import { Screen } from "@/components/layout/Screen";
import { AppText } from "@/components/text/AppText";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { radii } from "@/theme/tokens";
import { HeroPhotos } from "./HeroPhotos";

const HEADER_HEIGHT = 52;
const VISIBLE_PHOTO_HEIGHT = 176;

interface HeroLayoutProps {
    /** Appears in the header once the photos have scrolled away. */
    title: string;
    photoKeys: string[];
    headerRight?: ReactNode;
    footer?: ReactNode;
    children: ReactNode;
}

/** A detail screen whose photos start behind the status bar, with floating header buttons. */
export function HeroLayout({ title, photoKeys, headerRight, footer, children }: HeroLayoutProps): ReactNode {
    const insets = useSafeAreaInsets();
    const topInset = Math.max(insets.top, 8);
    const queryClient = useQueryClient();
    // The sections of a detail screen load separately, so a pull refetches all of them.
    const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({ type: "active" }));
    const [isCollapsed, setIsCollapsed] = useState(false);

    return (
        <Screen header={null} footer={footer}>
            <View
                className={clsx(
                    "absolute inset-x-0 top-0 z-10",
                    isCollapsed && "border-b-hairline border-separator bg-grouped",
                )}
                style={[styles.header, { paddingTop: topInset }]}
            >
                <View
                    className="flex-row items-center gap-1 px-3.5 pb-2"
                    style={[styles.header, { height: HEADER_HEIGHT }]}
                >
                    <BackButton />
                    <AppText
                        aria-hidden
                        variant="headline"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                        className="flex-1 px-1.5"
                    >
                        {isCollapsed ? title : ""}
                    </AppText>
                    {headerRight}
                </View>
            </View>
            <ScrollView
                contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
                refreshControl={<RefreshControl {...refreshProps} progressViewOffset={topInset} />}
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) =>
                    setIsCollapsed(nativeEvent.contentOffset.y > VISIBLE_PHOTO_HEIGHT - HEADER_HEIGHT)
                }
            >
                <HeroPhotos
                    photoKeys={photoKeys}
                    height={topInset + VISIBLE_PHOTO_HEIGHT + radii.sheet}
                    topInset={topInset}
                />
                <View className="gap-2.5 rounded-t-sheet bg-grouped p-4" style={{ marginTop: -radii.sheet }}>
                    <OfflineNotice />
                    {children}
                </View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    // Swipes between the buttons reach the photos beneath.
    header: { pointerEvents: "box-none" },
});
