import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { FormTextField } from "@/components/input/FormTextField";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useSignedInUser, useUpdateAccount } from "@/hooks/useAccount";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { ScreenProps } from "@/navigation/types";
import { createTextSchema } from "@/utils/formSchemas";
import { maskPhone } from "@/utils/phone";
import { parseBeijingTime } from "@/utils/time";
import { AvatarEditor } from "./components/AvatarEditor";

const accountFormSchema = z.object({ nickname: createTextSchema({ max: 24 }), avatarKey: z.string().nullable() });

export function EditAccountScreen({ navigation }: ScreenProps<"EditAccount">): ReactNode {
    const { t } = useTranslation(["profile", "common"]);
    const { formatDate } = useDateFormat();
    const { nickname, avatarKey, phone, birthDate, createdAt } = useSignedInUser();
    const updateAccount = useUpdateAccount();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(accountFormSchema),
        defaultValues: { nickname, avatarKey },
    });
    const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

    const saveAccount = handleSubmit((changes) =>
        updateAccount.mutate(changes, {
            onSuccess() {
                allowLeaving();
                navigation.goBack();
            },
        }),
    );

    return (
        <Screen
            title={t("account.title")}
            isModal
            headerRight={
                <Button
                    size="medium"
                    label={t("common:actions.save")}
                    isLoading={updateAccount.isPending}
                    onPress={saveAccount}
                />
            }
        >
            <ScrollContent>
                <Controller
                    control={control}
                    name="avatarKey"
                    render={({ field }) => (
                        <AvatarEditor name={nickname} avatarKey={field.value} onChange={field.onChange} />
                    )}
                />
                <FormTextField
                    control={control}
                    name="nickname"
                    label={t("account.nickname")}
                    hint={t("account.nicknameHint")}
                    autoComplete="nickname"
                />
                <ListGroup>
                    <KeyValueRow label={t("account.phone")} value={maskPhone(phone)} />
                    <KeyValueRow
                        label={t("account.birthDate")}
                        value={
                            birthDate ? formatDate(parseBeijingTime(birthDate), "date") : t("account.birthDateUnset")
                        }
                    />
                    <KeyValueRow label={t("account.joined")} value={formatDate(createdAt, "date")} />
                </ListGroup>
            </ScrollContent>
        </Screen>
    );
}
