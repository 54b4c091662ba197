import { NavigationContext } from "@react-navigation/native";
import { useContext, type ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { EmptyState } from "./EmptyState";

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useContext(NavigationContext);
    return (
        <View className="flex-1 justify-center bg-background">
            <EmptyState
                title={t("errors.crashTitle")}
                text={t("errors.crashText")}
                action={{ label: t("actions.retry"), onPress: resetErrorBoundary }}
            />
            {navigation?.canGoBack() && (
                <Button variant="plain" label={t("actions.back")} onPress={navigation.goBack} />
            )}
        </View>
    );
}
