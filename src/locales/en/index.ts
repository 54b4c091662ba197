import { articles } from "./articles";
import { auth } from "./auth";
import { catalog } from "./catalog";
import { claims } from "./claims";
import { clinic } from "./clinic";
import { common } from "./common";
import { consultations } from "./consultations";
import { diaries } from "./diaries";
import { discovery } from "./discovery";
import { evidence } from "./evidence";
import { face } from "./face";
import { notifications } from "./notifications";
import { orders } from "./orders";
import { photos } from "./photos";
import { profile } from "./profile";
import { providers } from "./providers";
import { review } from "./review";

export const en = {
    articles,
    auth,
    catalog,
    claims,
    clinic,
    common,
    consultations,
    diaries,
    discovery,
    evidence,
    face,
    notifications,
    orders,
    photos,
    profile,
    providers,
    review,
};
