import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { ListRow } from "@/components/layout/ListRow";
import { useExportAccount } from "@/hooks/useProfile";

export function ExportRow(): ReactNode {
    const { t } = useTranslation(["profile", "common"]);
    const exportAccount = useExportAccount();
    return (
        <ListRow
            icon="download"
            label={t("privacy.export")}
            detail={t("privacy.exportDetail")}
            trailing={exportAccount.isPending && <ActivityIndicator accessibilityLabel={t("common:loading")} />}
            onPress={() => !exportAccount.isPending && exportAccount.mutate()}
        />
    );
}
