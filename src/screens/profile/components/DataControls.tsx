import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { FaceConsentRow } from "@/components/face/FaceConsentRow";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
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

export function DataControls(): ReactNode {
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            <ExportRow />
            <FaceConsentRow />
        </ListGroup>
    );
}
