import { accountScreens } from "./account";
import { articleScreens } from "./articles";
import { catalogScreens } from "./catalog";
import { claimScreens } from "./claims";
import { clinicScreens } from "./clinic";
import { consultationScreens } from "./consultations";
import { diaryScreens } from "./diaries";
import { discoveryScreens } from "./discovery";
import { evidenceScreens } from "./evidence";
import { faceScreens } from "./face";
import { orderScreens } from "./orders";
import { photoScreens } from "./photos";
import { providerScreens } from "./providers";
import { reviewScreens } from "./review";

export const screenCases = [
    ...accountScreens,
    ...articleScreens,
    ...catalogScreens,
    ...claimScreens,
    ...clinicScreens,
    ...consultationScreens,
    ...diaryScreens,
    ...discoveryScreens,
    ...evidenceScreens,
    ...faceScreens,
    ...orderScreens,
    ...photoScreens,
    ...providerScreens,
    ...reviewScreens,
];
