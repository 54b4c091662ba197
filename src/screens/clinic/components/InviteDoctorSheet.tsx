import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { FormTextField } from "@/components/input/FormTextField";
import { Sheet, SheetTextInput } from "@/components/layout/Sheet";
import { AppText } from "@/components/text/AppText";
import { useInviteDoctor } from "@/hooks/useTeams";
import { licenceNoSchema } from "@/utils/providerForms";
import { toast } from "@/utils/toast";

const invitationSchema = z.object({ licenceNo: licenceNoSchema });

export function InviteDoctorSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
    const { t } = useTranslation("clinic");
    const inviteDoctor = useInviteDoctor();
    const { control, handleSubmit, reset, setError } = useForm({
        resolver: zodResolver(invitationSchema),
        defaultValues: { licenceNo: "" },
    });

    const sendInvitation = handleSubmit(({ licenceNo }) =>
        inviteDoctor.mutate(licenceNo, {
            onSuccess() {
                toast.success(t("doctors.invited"));
                reset();
                onClose();
            },
            onError: ({ message }) => setError("licenceNo", { message }),
        }),
    );

    return (
        <Sheet title={t("doctors.invite")} isOpen={isOpen} onClose={onClose}>
            <AppText variant="subhead" color="labelSecondary">
                {t("doctors.inviteText")}
            </AppText>
            <FormTextField
                control={control}
                name="licenceNo"
                label={t("doctors.licenceNo")}
                placeholder={t("doctors.licencePlaceholder")}
                autoCapitalize="characters"
                autoCorrect={false}
                keyboardType="ascii-capable"
                onSubmitEditing={sendInvitation}
                InputComponent={SheetTextInput}
            />
            <Button label={t("doctors.sendInvitation")} isLoading={inviteDoctor.isPending} onPress={sendInvitation} />
        </Sheet>
    );
}
