import type { ErrorDefinitions } from "./definitions";

export const faceAnalysisErrors = {
    face_consent_required: {
        status: 400,
        en: "Please read and agree to the current face analysis notice first.",
        zh: "请先阅读并同意最新的面部分析告知。",
    },
    face_count_invalid: { status: 422, en: "Please use a photo with one face.", zh: "请使用只有一张人脸的照片。" },
    face_too_small: {
        status: 422,
        en: "Your face is too small in this photo. Move closer so that it fills the guide.",
        zh: "照片中的面部太小，请靠近一些，让面部填满取景框。",
    },
    face_too_dark: {
        status: 422,
        en: "This photo is too dark. Face a window or a lamp and try again.",
        zh: "照片太暗，请面向窗户或灯光重新拍摄。",
    },
    face_blurred: {
        status: 422,
        en: "This photo is blurred. Hold the phone still and try again.",
        zh: "照片模糊，请拿稳手机重新拍摄。",
    },
    face_turned: {
        status: 422,
        en: "Your face is turned or tilted. Look straight at the camera, with the phone at eye level.",
        zh: "面部有偏转或倾斜，请将手机与视线齐平并正对镜头。",
    },
    face_analysis_busy: {
        status: 429,
        en: "Face analysis is busy right now. Please try again in a moment.",
        zh: "面部分析正忙，请稍后再试。",
    },
} satisfies ErrorDefinitions;
