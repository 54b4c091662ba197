import type { LocalizedText } from "@/locales/locale";
import type { Category } from "@/modules/catalog/tables";

type OfferTemplate = [
    treatmentSlug: string,
    title: string,
    titleEn: string,
    basePriceYuan: number,
    durationMinutes: number,
];

export const OFFER_TEMPLATES: OfferTemplate[] = [
    ["double-eyelid", "切开双眼皮", "Double eyelid, incisional", 6800, 90],
    ["double-eyelid", "埋线双眼皮", "Double eyelid, buried suture", 4600, 45],
    ["eye-bag-removal", "内切祛眼袋", "Eye bag removal, no external scar", 5200, 60],
    ["epicanthoplasty", "内眼角成形", "Inner corner release", 3600, 45],
    ["ptosis-correction", "提上睑肌缩短（双侧）", "Levator repair, both eyes", 9800, 120],
    ["eyelid-revision", "双眼皮形态修复", "Eyelid crease revision", 15800, 150],
    ["rhinoplasty", "耳软骨鼻综合", "Rhinoplasty with ear cartilage", 23800, 180],
    ["nose-implant", "硅胶假体隆鼻", "Silicone bridge implant", 8800, 60],
    ["alar-reduction", "鼻翼缩小（双侧）", "Nostril reduction, both sides", 4800, 60],
    ["picosecond-laser", "皮秒激光 全脸单次", "Picosecond laser, full face", 1280, 30],
    ["intense-pulsed-light", "光子嫩肤 全脸单次", "IPL, full face", 680, 30],
    ["fractional-laser", "二氧化碳点阵 双颊", "Fractional CO₂ laser, cheeks", 1980, 60],
    ["radiofrequency-tightening", "射频紧肤 面部 900 发", "Radiofrequency, face, 900 pulses", 12800, 90],
    ["chemical-peel", "果酸焕肤 单次", "Glycolic peel, one session", 480, 30],
    ["dermal-filler", "玻尿酸填充 1 毫升", "Hyaluronic acid filler, 1 ml", 2980, 30],
    ["botulinum-toxin", "肉毒素除皱 单部位", "Botulinum toxin, one area", 1180, 30],
    ["masseter-reduction", "瘦脸针 双侧咬肌", "Jaw slimming, both sides", 2280, 30],
    ["lip-filler", "玻尿酸丰唇 1 毫升", "Lip filler, 1 ml", 3280, 30],
    ["skin-booster", "基础水光 全脸单次", "Skin booster, full face", 980, 45],
    ["liposuction", "腰腹环吸", "Liposuction, waist and abdomen", 18800, 180],
    ["fat-freezing", "冷冻减脂 两个点位", "Fat freezing, two areas", 5600, 90],
    ["breast-augmentation", "光面圆形假体隆胸", "Smooth round implants", 46800, 150],
    ["laser-hair-removal", "腋下脱毛 单次", "Underarm laser, one session", 280, 30],
    ["hair-transplant", "发际线种植 1500 单位", "Hairline transplant, 1,500 grafts", 16800, 240],
    ["chin-augmentation", "硅胶假体隆下巴", "Silicone chin implant", 8600, 60],
    ["facial-fat-grafting", "脂肪填充 额颞部", "Fat transfer, forehead and temples", 12800, 120],
];

export const INCLUSIONS: Record<Category, LocalizedText> = {
    eye: {
        zh: "医生面诊与设计\n术前血液检查\n局部麻醉\n拆线及两次复诊",
        en: "Consultation and design with the surgeon\nBlood tests before surgery\nLocal anaesthetic\nStitch removal and two follow-up visits",
    },
    nose: {
        zh: "医生面诊与设计\n术前检查\n麻醉及手术材料\n拆线及三次复诊",
        en: "Consultation and design with the surgeon\nTests before surgery\nAnaesthesia and materials\nStitch removal and three follow-up visits",
    },
    skin: {
        zh: "医生面诊与皮肤检测\n清洁及一次治疗\n术后医用冷敷贴",
        en: "Consultation and skin assessment\nCleansing and one session\nCooling mask afterwards",
    },
    injectable: {
        zh: "医生面诊\n产品当面拆封验真\n医生本人注射\n两周后复诊",
        en: "Consultation with the doctor\nProduct unsealed and checked in front of you\nInjection by the named doctor\nReview after two weeks",
    },
    body: {
        zh: "医生面诊与评估\n所需的检查及麻醉\n治疗耗材\n两次复诊",
        en: "Consultation and assessment\nAny tests and anaesthesia needed\nAll materials\nTwo follow-up visits",
    },
    other: {
        zh: "医生面诊与设计\n术前检查\n麻醉及手术材料\n三次复诊",
        en: "Consultation and design with the surgeon\nTests before surgery\nAnaesthesia and materials\nThree follow-up visits",
    },
};
