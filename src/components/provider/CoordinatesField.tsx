import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { FormTextField } from "@/components/input/FormTextField";
import { useRequestPosition } from "@/hooks/usePosition";
import { useServices } from "@/hooks/useServices";
import { formatMapCoordinates, parseMapCoordinates } from "@/utils/coordinates";
import type { ClinicProfileValues } from "@/utils/providerForms";

/** The clinic's map pin, pasted from a map app or taken from the phone's position. */
export function CoordinatesField(): ReactNode {
    const { t } = useTranslation("providers");
    const { PinMap } = useServices().adapters;
    const { control, setValue, setError } = useFormContext<ClinicProfileValues>();
    const coordinates = parseMapCoordinates(useWatch({ control, name: "coordinates" }));
    const requestPosition = useRequestPosition();

    async function fillFromPosition(): Promise<void> {
        const result = await requestPosition.mutateAsync();
        if (result.status === "located") {
            setValue("coordinates", formatMapCoordinates(result.position), { shouldDirty: true, shouldValidate: true });
        } else {
            setError("coordinates", { message: t("clinicForm.positionUnavailable") });
        }
    }

    return (
        <View className="gap-2">
            <FormTextField
                control={control}
                name="coordinates"
                label={t("clinicForm.coordinates")}
                placeholder={t("clinicForm.coordinatesPlaceholder")}
                hint={t("clinicForm.coordinatesHint")}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
            />
            {PinMap && coordinates && (
                <View aria-hidden className="h-32 overflow-hidden rounded-image">
                    <PinMap {...coordinates} />
                </View>
            )}
            <Button
                variant="tinted"
                size="medium"
                icon="locate"
                label={t("clinicForm.usePosition")}
                isLoading={requestPosition.isPending}
                onPress={fillFromPosition}
            />
        </View>
    );
}
