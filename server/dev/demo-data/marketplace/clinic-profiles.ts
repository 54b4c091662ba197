import type { LocalizedText } from "@/locales/locale";
import type { Category } from "@/modules/catalog/tables";
import { TEST_ACCOUNTS } from "../../test-accounts";

/** English name of the clinic that gets the overcharges, substitutions and complaints. */
export const LOW_RATED_CLINIC_NAME = "Xinglan Beauty Medical";

export type Portrait = "woman-bob" | "woman-long" | "woman-senior" | "man-short" | "man-fringe" | "man-senior";

export type DoctorProfile = [
    name: string,
    nameEn: string,
    portrait: Portrait,
    practiceYears: number,
    specialties: Category[],
];

export interface ClinicProfile {
    name: LocalizedText;
    cityCode: string;
    district: LocalizedText;
    street: LocalizedText;
    lat: number;
    lng: number;
    curated: boolean;
    /** Multiplies the base price of each offer. */
    priceFactor: number;
    operatorPhone?: string;
    doctors: DoctorProfile[];
}

/** Every name and address is invented. The first doctor of the first clinic is the doctor test login. */
export const CLINIC_PROFILES: ClinicProfile[] = [
    {
        name: { zh: "兰亭医疗美容", en: "Lanting Aesthetic Clinic" },
        cityCode: "310000",
        district: { zh: "静安区", en: "Jing’an" },
        street: { zh: "云舒路 88 号", en: "88 Yunshu Road" },
        lat: 31.2286,
        lng: 121.4482,
        curated: true,
        priceFactor: 1,
        operatorPhone: TEST_ACCOUNTS.clinic.phone,
        doctors: [
            ["沈怡然", "Shen Yiran", "woman-bob", 14, ["eye"]],
            ["顾明远", "Gu Mingyuan", "man-short", 17, ["nose", "other"]],
            ["唐诗韵", "Tang Shiyun", "woman-long", 9, ["skin"]],
            ["何子谦", "He Ziqian", "man-fringe", 8, ["injectable", "body"]],
        ],
    },
    {
        name: { zh: "梧桐医疗美容", en: "Wutong Medical" },
        cityCode: "310000",
        district: { zh: "徐汇区", en: "Xuhui" },
        street: { zh: "栖霞里 216 号", en: "216 Qixia Lane" },
        lat: 31.2012,
        lng: 121.4378,
        curated: true,
        priceFactor: 0.85,
        operatorPhone: TEST_ACCOUNTS.secondClinic.phone,
        doctors: [
            ["陆建衡", "Lu Jianheng", "man-senior", 27, ["eye", "nose"]],
            ["苏婉", "Su Wan", "woman-long", 11, ["skin", "injectable"]],
        ],
    },
    {
        name: { zh: "澄光医疗美容门诊部", en: "Chengguang Clinic" },
        cityCode: "310000",
        district: { zh: "黄浦区", en: "Huangpu" },
        street: { zh: "映月路 35 号 3 层", en: "3F, 35 Yingyue Road" },
        lat: 31.2204,
        lng: 121.4791,
        curated: true,
        priceFactor: 1.12,
        doctors: [
            ["林静姝", "Lin Jingshu", "woman-senior", 24, ["eye", "other"]],
            ["许嘉树", "Xu Jiashu", "man-fringe", 10, ["skin", "injectable"]],
        ],
    },
    {
        name: { zh: "云禾整形外科医院", en: "Yunhe Plastic Surgery" },
        cityCode: "310000",
        district: { zh: "浦东新区", en: "Pudong" },
        street: { zh: "望汐大道 1200 号", en: "1200 Wangxi Avenue" },
        lat: 31.2231,
        lng: 121.5402,
        curated: false,
        priceFactor: 0.91,
        doctors: [
            ["程亦舟", "Cheng Yizhou", "man-short", 15, ["eye", "nose"]],
            ["方晓棠", "Fang Xiaotang", "woman-bob", 12, ["body", "other"]],
        ],
    },
    {
        name: { zh: "初见皮肤诊所", en: "Chujian Skin Clinic" },
        cityCode: "310000",
        district: { zh: "长宁区", en: "Changning" },
        street: { zh: "青棠路 52 号", en: "52 Qingtang Road" },
        lat: 31.2158,
        lng: 121.4105,
        curated: true,
        priceFactor: 1.05,
        doctors: [
            ["叶知秋", "Ye Zhiqiu", "woman-senior", 21, ["skin"]],
            ["宋以宁", "Song Yining", "woman-long", 7, ["injectable", "skin"]],
        ],
    },
    {
        name: { zh: "星澜医疗美容", en: LOW_RATED_CLINIC_NAME },
        cityCode: "310000",
        district: { zh: "虹口区", en: "Hongkou" },
        street: { zh: "锦帆路 409 号 6 层", en: "6F, 409 Jinfan Road" },
        lat: 31.2665,
        lng: 121.4853,
        curated: false,
        priceFactor: 0.72,
        doctors: [
            ["马骏", "Ma Jun", "man-fringe", 6, ["eye", "nose"]],
            ["潘悦", "Pan Yue", "woman-bob", 5, ["skin", "injectable"]],
        ],
    },
    {
        name: { zh: "玉衡医疗美容医院", en: "Yuheng Aesthetic Hospital" },
        cityCode: "110000",
        district: { zh: "朝阳区", en: "Chaoyang" },
        street: { zh: "朗月街 19 号", en: "19 Langyue Street" },
        lat: 39.9219,
        lng: 116.4551,
        curated: true,
        priceFactor: 1.18,
        doctors: [
            ["赵文澜", "Zhao Wenlan", "woman-senior", 26, ["eye", "other"]],
            ["韩墨", "Han Mo", "man-short", 13, ["nose", "body"]],
        ],
    },
    {
        name: { zh: "知微医疗美容", en: "Zhiwei Clinic" },
        cityCode: "110000",
        district: { zh: "海淀区", en: "Haidian" },
        street: { zh: "书槐路 73 号", en: "73 Shuhuai Road" },
        lat: 39.9712,
        lng: 116.3158,
        curated: true,
        priceFactor: 1.02,
        doctors: [
            ["秦若溪", "Qin Ruoxi", "woman-long", 10, ["skin", "injectable"]],
            ["高正则", "Gao Zhengze", "man-senior", 29, ["eye"]],
        ],
    },
    {
        name: { zh: "和颂医疗美容", en: "Hesong Medical" },
        cityCode: "110000",
        district: { zh: "东城区", en: "Dongcheng" },
        street: { zh: "听松胡同 8 号", en: "8 Tingsong Hutong" },
        lat: 39.9284,
        lng: 116.4163,
        curated: false,
        priceFactor: 0.94,
        doctors: [
            ["孟青", "Meng Qing", "woman-bob", 16, ["eye", "nose"]],
            ["白一鸣", "Bai Yiming", "man-fringe", 8, ["skin", "injectable"]],
        ],
    },
    {
        name: { zh: "锦芙医疗美容医院", en: "Jinfu Aesthetic Hospital" },
        cityCode: "510100",
        district: { zh: "锦江区", en: "Jinjiang" },
        street: { zh: "芙蕖街 160 号", en: "160 Fuqu Street" },
        lat: 30.6498,
        lng: 104.0842,
        curated: true,
        priceFactor: 0.82,
        doctors: [
            ["罗景行", "Luo Jingxing", "man-senior", 23, ["eye", "nose"]],
            ["杜若", "Du Ruo", "woman-long", 12, ["body", "injectable"]],
        ],
    },
    {
        name: { zh: "青禾医疗美容", en: "Qinghe Clinic" },
        cityCode: "510100",
        district: { zh: "武侯区", en: "Wuhou" },
        street: { zh: "竹影路 27 号", en: "27 Zhuying Road" },
        lat: 30.6265,
        lng: 104.0571,
        curated: true,
        priceFactor: 0.76,
        doctors: [
            ["曾雨桐", "Zeng Yutong", "woman-bob", 9, ["skin", "injectable"]],
            ["邓启", "Deng Qi", "man-short", 14, ["eye"]],
        ],
    },
    {
        name: { zh: "浣月医疗美容", en: "Huanyue Medical" },
        cityCode: "510100",
        district: { zh: "青羊区", en: "Qingyang" },
        street: { zh: "浣月巷 66 号", en: "66 Huanyue Lane" },
        lat: 30.6702,
        lng: 104.0334,
        curated: false,
        priceFactor: 0.7,
        doctors: [
            ["谢安然", "Xie Anran", "woman-senior", 20, ["eye", "other"]],
            ["廖星河", "Liao Xinghe", "man-fringe", 7, ["skin"]],
        ],
    },
];
