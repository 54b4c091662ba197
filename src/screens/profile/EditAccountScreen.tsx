import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField } from "@/components/input/FormTextField";
import { FormScreen } from "@/components/layout/FormScreen";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { useSignedInUser, useUpdateAccount } from "@/hooks/useAccount";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useUploadPhoto } from "@/hooks/usePhotoUpload";
import { createTextSchema } from "@/utils/formSchemas";
import type { LocalPhoto } from "@/utils/localPhoto";
import { maskPhone } from "@/utils/phone";
import { parseBeijingTime } from "@/utils/time";
import { AvatarEditor } from "./components/AvatarEditor";

const accountFormSchema = z.object({ nickname: createTextSchema({ max: 24 }), avatarKey: z.string().nullable() });

export function EditAccountScreen(): ReactNode {
    const { t } = useTranslation("profile");
    const { formatDate } = useDateFormat();
    const { nickname, avatarKey, phone, birthDate, createdAt } = useSignedInUser();
    const updateAccount = useUpdateAccount();
    const uploadPhoto = useUploadPhoto();
    const form = useForm({ resolver: zodResolver(accountFormSchema), defaultValues: { nickname, avatarKey } });
    const { field: avatarField } = useController({ control: form.control, name: "avatarKey" });
    const avatarUpload = useMutation({
        mutationFn: (photo: LocalPhoto) => uploadPhoto(photo),
        onSuccess: (photoKey) => avatarField.onChange(photoKey),
    });

    return (
        <FormScreen
            title={t("account.title")}
            form={form}
            isSaving={updateAccount.isPending}
            isIncomplete={avatarUpload.isPending}
            onSave={(changes, close) => updateAccount.mutate(changes, { onSuccess: close })}
        >
            <AvatarEditor
                name={nickname}
                avatarKey={avatarField.value}
                isUploading={avatarUpload.isPending}
                onPick={avatarUpload.mutate}
                onRemove={() => avatarField.onChange(null)}
            />
            <FormTextField
                control={form.control}
                name="nickname"
                label={t("account.nickname")}
                hint={t("account.nicknameHint")}
                autoComplete="nickname"
            />
            <ListGroup>
                <KeyValueRow label={t("account.phone")} value={maskPhone(phone)} />
                <KeyValueRow
                    label={t("account.birthDate")}
                    value={birthDate ? formatDate(parseBeijingTime(birthDate), "date") : t("account.birthDateUnset")}
                />
                <KeyValueRow label={t("account.joined")} value={formatDate(createdAt, "date")} />
            </ListGroup>
        </FormScreen>
    );
}
