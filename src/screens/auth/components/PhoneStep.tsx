import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { FormTextField } from "@/components/input/FormTextField";
import { AppText } from "@/components/text/AppText";
import { useRequestSignInCode } from "@/hooks/useAccount";
import { hasErrorCode } from "@/utils/apiError";
import { createTextSchema } from "@/utils/formSchemas";
import { StepHeading } from "./StepHeading";

const phoneFormSchema = z.object({ phone: createTextSchema({ max: 40 }) });

export function PhoneStep({
    initialPhone,
    onCodeSent,
}: {
    initialPhone: string;
    onCodeSent(phone: string): void;
}): ReactNode {
    const { t } = useTranslation("auth");
    const navigation = useNavigation();
    const requestCode = useRequestSignInCode();
    const { control, handleSubmit, setError } = useForm({
        resolver: zodResolver(phoneFormSchema),
        defaultValues: { phone: initialPhone },
    });

    const submitPhone = handleSubmit(({ phone }) =>
        requestCode.mutate(phone, {
            onSuccess: () => onCodeSent(phone),
            // A code sent within the last minute is still valid, so the user can enter that one.
            onError: (error) =>
                hasErrorCode(error, "code_recently_sent")
                    ? onCodeSent(phone)
                    : setError("phone", { message: error.message }),
        }),
    );

    return (
        <>
            <StepHeading title={t("phone.title")} text={t("phone.text")} />
            <FormTextField
                control={control}
                name="phone"
                label={t("phone.label")}
                prefix="+86"
                keyboardType="phone-pad"
                autoComplete="tel"
                autoFocus
                onSubmitEditing={submitPhone}
            />
            <Button
                label={t("phone.submit")}
                onPress={submitPhone}
                isLoading={requestCode.isPending}
                className="mt-3"
            />
            <AppText variant="caption1" color="labelSecondary" className="mt-4 text-center">
                {t("phone.agreement")}
            </AppText>
            <Button
                variant="plain"
                size="small"
                label={t("phone.readNotice")}
                onPress={() => navigation.navigate("Privacy")}
                className="self-center"
            />
        </>
    );
}
