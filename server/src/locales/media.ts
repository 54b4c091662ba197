import type { ErrorDefinitions } from "./definitions";

export const mediaErrors = {
    photo_unavailable: {
        status: 400,
        en: "A photo is no longer available. Please add it again.",
        zh: "有照片已失效，请重新添加。",
    },
    photo_missing: {
        status: 400,
        en: "No photo arrived. Please choose it again.",
        zh: "未收到照片，请重新选择。",
    },
    photo_too_large: {
        status: 413,
        en: "This photo is larger than 10 MB. Please choose a smaller one.",
        zh: "照片超过 10 MB，请选择较小的照片。",
    },
    photo_too_many_pixels: {
        status: 413,
        en: "This photo has more than {megapixels} megapixels. Please choose a smaller one.",
        zh: "照片超过 {megapixels} 百万像素，请选择较小的照片。",
    },
    photo_not_an_image: {
        status: 415,
        en: "This file is not an image. Please choose a JPEG, PNG, WebP or AVIF photo.",
        zh: "该文件不是图片，请选择 JPEG、PNG、WebP 或 AVIF 照片。",
    },
    photo_format_unsupported: {
        status: 415,
        en: "{format} images aren’t supported. Please choose a JPEG, PNG, WebP or AVIF photo.",
        zh: "不支持 {format} 格式，请选择 JPEG、PNG、WebP 或 AVIF 照片。",
    },
    photo_damaged: {
        status: 400,
        en: "This photo is incomplete or damaged. Please choose it again or use another.",
        zh: "照片不完整或已损坏，请重新选择或更换照片。",
    },
    photo_storage_full: {
        status: 507,
        en: "Our photo storage is full, so this photo wasn’t saved. Please try again later.",
        zh: "照片存储空间已满，本张照片未保存，请稍后重试。",
    },
} satisfies ErrorDefinitions;
