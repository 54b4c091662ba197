import type { DesignRequestInput } from "@/modules/consultations/schemas";

export interface TranscriptLine {
    sender: "patient" | "doctor";
    minutesAgo: number;
    text?: string;
    artworkName?: string;
    treatmentSlug?: string;
    /** Posts `text` as the goals of a design request. */
    designRequest?: Pick<DesignRequestInput, "areas" | "budget">;
}

export interface Transcript {
    patientNickname: string;
    doctorNameEn: string;
    lines: TranscriptLine[];
}

const HOUR = 60;
const DAY = 24 * HOUR;

/** Anqi is the consumer test login, and Shen Yiran the doctor test login. */
export const TRANSCRIPTS: Transcript[] = [
    {
        patientNickname: "Anqi",
        doctorNameEn: "Shen Yiran",
        lines: [
            { sender: "patient", minutesAgo: 32, text: "Hello Dr. Shen. Would the suture method work for my eyelids?" },
            { sender: "patient", minutesAgo: 31, artworkName: "face-analysis-sample" },
            {
                sender: "doctor",
                minutesAgo: 24,
                text: "Thanks, the photo is clear. Your lids look a little full, so a sutured crease may loosen over time.",
            },
            { sender: "doctor", minutesAgo: 23, text: "I would need to examine you first. Do you ever have dry eyes?" },
            { sender: "doctor", minutesAgo: 22, treatmentSlug: "double-eyelid" },
        ],
    },
    {
        patientNickname: "Anqi",
        doctorNameEn: "Tang Shiyun",
        lines: [
            {
                sender: "patient",
                minutesAgo: 3 * DAY,
                text: "My cheeks have brown patches that darken every summer. I’d like an even tone without time off work.",
                designRequest: { areas: ["skin"], budget: 600_000 },
            },
            {
                sender: "doctor",
                minutesAgo: 3 * DAY - 2 * HOUR,
                text: "Patches that darken in summer can be melasma, which a strong laser may worsen. I’d start with an examination and eight weeks of daily sunscreen.",
            },
            {
                sender: "doctor",
                minutesAgo: 3 * DAY - 2 * HOUR - 1,
                text: "You may not need to spend most of that budget.",
            },
            { sender: "patient", minutesAgo: 2 * DAY, text: "That’s a relief. I’ll come in without make-up." },
            {
                sender: "doctor",
                minutesAgo: 2 * DAY - HOUR,
                text: "Good. Please bring a list of the products and medicines you use.",
            },
        ],
    },
    {
        patientNickname: "Anqi",
        doctorNameEn: "Gu Mingyuan",
        lines: [
            {
                sender: "patient",
                minutesAgo: 5 * HOUR,
                text: "I like my face from the front, but my profile feels unbalanced. Is it my nose or my chin?",
                designRequest: { areas: ["nose", "other"], budget: 2_500_000 },
            },
        ],
    },
    {
        patientNickname: "Meilin",
        doctorNameEn: "Shen Yiran",
        lines: [
            {
                sender: "patient",
                minutesAgo: 19 * HOUR,
                text: "People keep telling me I look tired. I’d like to soften the bags under my eyes and still look like myself.",
                designRequest: { areas: ["eye"], budget: 1_200_000 },
            },
        ],
    },
    {
        patientNickname: "半糖去冰",
        doctorNameEn: "Shen Yiran",
        lines: [
            { sender: "patient", minutesAgo: 3 * HOUR, artworkName: "diary-eye-b-day-7" },
            {
                sender: "patient",
                minutesAgo: 3 * HOUR - 1,
                text: "沈医生好，今天是术后第 7 天，左眼比右眼肿一些，不疼。需要提前复诊吗？",
            },
        ],
    },
    {
        patientNickname: "Yuki_Lin",
        doctorNameEn: "Shen Yiran",
        lines: [
            {
                sender: "patient",
                minutesAgo: 47,
                text: "How soon after eyelid surgery can I wear contact lenses again?",
            },
        ],
    },
    {
        patientNickname: "一颗橙子",
        doctorNameEn: "Shen Yiran",
        lines: [
            {
                sender: "patient",
                minutesAgo: 4 * DAY,
                text: "两只眼睛一单一双，想对称一点，不要太宽。",
                designRequest: { areas: ["eye"], budget: 800_000 },
            },
            {
                sender: "doctor",
                minutesAgo: 4 * DAY - HOUR,
                text: "需要先面诊测量两侧的提肌力量。手术可以缩小差异，但做不到完全对称，这一点请先有预期。",
            },
        ],
    },
];
