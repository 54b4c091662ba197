import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { ClinicRow } from "@/components/cards/ClinicRow";
import { DoctorRow } from "@/components/cards/DoctorRow";
import { TreatmentRow } from "@/components/cards/TreatmentRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useFavourites, useSetFavourite, type FavouriteTarget } from "@/hooks/useFavourites";
import type { ScreenProps } from "@/navigation/types";
import type { Schemas } from "@/types/api";
import { toast } from "@/utils/toast";

const FAVOURITE_TYPES = ["treatment", "clinic", "doctor"] as const;

export function FavouritesScreen({ navigation }: ScreenProps<"Favourites">): ReactNode {
    const { t } = useTranslation("discovery");
    const [type, setType] = useState<FavouriteTarget["type"]>("treatment");
    const query = useFavourites(type);
    const setFavourite = useSetFavourite();

    function removeFavourite({ id, name }: Schemas["Favourite"]): void {
        const undoRemoval = (): void => {
            toast.dismiss();
            setFavourite.mutate({ type, id, isFavourite: true });
        };
        const offerUndo = (): void =>
            void toast.info(t("favourites.removed", { name }), {
                action: { label: t("favourites.undo"), onClick: undoRemoval },
            });
        setFavourite.mutate({ type, id, isFavourite: false }, { onSuccess: offerUndo });
    }

    function renderFavourite(favourite: Schemas["Favourite"]): ReactElement {
        const trailing = (
            <IconButton
                icon="heart"
                label={t("favourites.removeNamed", { name: favourite.name })}
                variant="plain"
                color="danger"
                onPress={() => removeFavourite(favourite)}
            />
        );
        switch (favourite.type) {
            case "treatment":
                return <TreatmentRow treatment={favourite} trailing={trailing} />;
            case "clinic":
                return <ClinicRow clinic={favourite} trailing={trailing} />;
            case "doctor":
                return <DoctorRow doctor={favourite} trailing={trailing} />;
        }
    }

    return (
        <Screen title={t("favourites.title")} background="plain">
            <View className="px-4 pb-1.5">
                <SegmentedControl<FavouriteTarget["type"]>
                    options={FAVOURITE_TYPES.map((value) => ({ value, label: t(`search.types.${value}`) }))}
                    value={type}
                    onChange={setType}
                />
            </View>
            <PagedList
                key={type}
                query={query}
                layout="separated"
                renderItem={renderFavourite}
                empty={
                    <EmptyState
                        artworkName="skincare"
                        title={t(`favourites.emptyTitle.${type}`)}
                        text={t("favourites.emptyText")}
                        action={{ label: t("favourites.emptyAction"), onPress: () => navigation.navigate("Search") }}
                    />
                }
            />
        </Screen>
    );
}
