import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { useIsFavourite, useSetFavourite, type FavouriteTarget } from "@/hooks/useFavourites";
import { useRequireAccount } from "@/hooks/useRequireAccount";

export function FavouriteButton({ type, id }: FavouriteTarget): ReactNode {
    const { t } = useTranslation("discovery");
    const requireAccount = useRequireAccount();
    const isFavourite = useIsFavourite({ type, id });
    const setFavourite = useSetFavourite();
    return (
        <IconButton
            icon={isFavourite ? "heart" : "heart-outline"}
            label={t(isFavourite ? "favourites.remove" : "favourites.add")}
            color={isFavourite ? "danger" : undefined}
            onPress={() => requireAccount(() => setFavourite.mutate({ type, id, isFavourite: !isFavourite }))}
        />
    );
}
