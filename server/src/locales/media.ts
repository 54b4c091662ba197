import type { ErrorDefinitions } from "./definitions";

export const mediaErrors = {
    photo_unavailable: {
        status: 400,
        en: "A photo is no longer available. Please add it again.",
        zh: "有照片已失效，请重新添加。",
    },
} satisfies ErrorDefinitions;
