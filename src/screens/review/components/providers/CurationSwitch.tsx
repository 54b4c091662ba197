import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/layout/ListRow";
import { useSetClinicCurated } from "@/hooks/useReviewCatalog";
import type { Schemas } from "@/types/api";

export function CurationSwitch({ clinic }: { clinic: Schemas["ReviewClinic"] }): ReactNode {
    const { t } = useTranslation("review");
    const setCurated = useSetClinicCurated(clinic.id);
    return (
        <SwitchRow
            icon="star"
            iconColor="star"
            label={t("provider.curated")}
            detail={t("provider.curatedDetail")}
            isOn={setCurated.isPending || setCurated.isSuccess ? setCurated.variables : clinic.curated}
            onChange={(isCurated) => setCurated.mutate(isCurated)}
        />
    );
}
