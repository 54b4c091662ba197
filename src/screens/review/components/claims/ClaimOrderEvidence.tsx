import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { InclusionList } from "@/components/cards/InclusionList";
import { Notice } from "@/components/feedback/Notice";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";
import { FactTable } from "../FactTable";

export function ClaimOrderEvidence({ claim }: { claim: Schemas["ClaimEvidence"] }): ReactNode {
    const { t } = useTranslation("review");
    const { formatDate } = useDateFormat();
    const { order, reportedFinalPrice, reportedDoctorMatched } = claim;
    const doctorAnswer = reportedDoctorMatched === null ? null : t(reportedDoctorMatched ? "claim.yes" : "claim.no");
    return (
        <Card className="gap-3">
            {claim.bookingStatus === "requested" && !order.redeemedAt && (
                <Notice text={t("claim.bookingUnconfirmed")} />
            )}
            <FactTable
                facts={[
                    [t("provider.types.clinic"), order.clinicName],
                    [t("claim.listedPrice"), formatYuan(order.amount)],
                    [
                        t("claim.reportedFinalPrice"),
                        reportedFinalPrice === null ? null : formatYuan(reportedFinalPrice),
                    ],
                    [t("claim.doctor"), claim.doctorName],
                    [t("claim.reportedDoctor"), doctorAnswer],
                    [t("claim.appointment"), order.bookingAt && formatDate(order.bookingAt, "dateTime")],
                    [t("claim.redeemed"), order.redeemedAt && formatDate(order.redeemedAt, "dateTime")],
                    [t("claim.filed"), formatDate(claim.createdAt, "dateTime")],
                ]}
            />
            <AppText variant="footnote" weight={500} color="labelSecondary">
                {t("claim.inclusions")}
            </AppText>
            <InclusionList inclusions={claim.inclusions} />
        </Card>
    );
}
