import type { ComponentType } from "react";
import type { Feature } from "../feature";
import type { RootStackParams } from "../types";
import { accountFeature } from "./account";
import { articleFeature } from "./articles";
import { catalogFeature } from "./catalog";
import { claimFeature } from "./claims";
import { clinicFeature } from "./clinic";
import { consultationFeature } from "./consultations";
import { diaryFeature } from "./diaries";
import { discoveryFeature } from "./discovery";
import { evidenceFeature } from "./evidence";
import { faceFeature } from "./face";
import { orderFeature } from "./orders";
import { providerFeature } from "./providers";
import { reviewFeature } from "./review";

export const features: Feature[] = [
    accountFeature,
    articleFeature,
    catalogFeature,
    claimFeature,
    clinicFeature,
    consultationFeature,
    diaryFeature,
    discoveryFeature,
    evidenceFeature,
    faceFeature,
    orderFeature,
    providerFeature,
    reviewFeature,
];

/** Each `component` is checked against its route's parameters in its feature, which `Object.entries` cannot carry over. */
export const screenDefinitions = features.flatMap(({ screens }) =>
    Object.entries(screens).map(([name, definition]) => ({
        ...definition,
        name: name as keyof RootStackParams,
        component: definition.component as ComponentType,
    })),
);
