import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsFavourite, useSetFavourite, type FavouriteTarget } from "@/hooks/useFavourites";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { IconButton, type IconButtonProps } from "./IconButton";

export function FavouriteButton({ type, id, variant }: FavouriteTarget & Pick<IconButtonProps, "variant">): ReactNode {
    const { t } = useTranslation("discovery");
    const requireAccount = useRequireAccount();
    const isFavourite = useIsFavourite({ type, id });
    const setFavourite = useSetFavourite();
    return (
        <IconButton
            icon={isFavourite ? "heart" : "heart-outline"}
            label={t(isFavourite ? "favourites.remove" : "favourites.add")}
            color={isFavourite ? "danger" : undefined}
            variant={variant}
            onPress={() => requireAccount(() => setFavourite.mutate({ type, id, isFavourite: !isFavourite }))}
        />
    );
}
