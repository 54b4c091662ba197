import { useTranslation } from "react-i18next";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";
import type { CaseSummary } from "../CaseSummaryHeader";

export function useClaimSummary(): (claim: Schemas["ClaimDetail"]) => CaseSummary {
    const { t } = useTranslation("claims");
    return ({ type, requestedAmount, order, createdAt }) => ({
        title: joinDetails(t(`types.${type}`), formatYuan(requestedAmount)),
        detail: order.title,
        waitingSince: createdAt,
        renderPicture: (size) => (
            <RemotePhoto
                photoKey={order.photoKey}
                displayWidth={size}
                className="rounded-thumbnail"
                style={{ width: size, height: size }}
            />
        ),
    });
}
