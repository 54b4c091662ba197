import type { ReferenceTreatment } from "./reference-treatment";

export const SKIN_TREATMENTS: ReferenceTreatment[] = [
    {
        slug: "picosecond-laser",
        category: "skin",
        artwork: "treatment-skin-laser",
        name: "皮秒激光",
        nameEn: "Picosecond laser",
        summary: "以极短脉冲激光淡化色斑。",
        summaryEn: "Fades spots and pigment with very short laser pulses.",
        description:
            "激光击碎色素颗粒，再由身体逐渐代谢。通常需要数次治疗，间隔 4 至 8 周，其间须严格防晒。性质不明或有变化的色斑应先由皮肤科医生诊断。",
        descriptionEn:
            "The laser breaks up pigment, which the body then clears. Most people need several sessions, 4 to 8 weeks apart, with strict sun protection. A dermatologist should first examine any spot that is new or changing.",
        risks: "发红、结痂、水疱、色素沉着或脱失、黄褐斑加重；少数情况下留下瘢痕，未佩戴护目镜可致眼损伤。",
        risksEn:
            "Redness, crusting, blisters, darker or lighter patches, worse melasma and, rarely, scars. Without eye shields the laser can injure the eyes.",
        aliases: ["皮秒", "超皮秒", "祛斑", "pimiao", "pico", "pigmentation"],
        anaesthesia: "topical",
        recoveryDays: 7,
    },
    {
        slug: "intense-pulsed-light",
        category: "skin",
        artwork: "treatment-skin-hydration",
        name: "光子嫩肤",
        nameEn: "IPL photofacial",
        summary: "以强脉冲光改善泛红和肤色不均。",
        summaryEn: "Evens out redness and sun spots with intense pulsed light.",
        description:
            "宽谱光作用于浅表色素和细小血管，一个疗程通常 3 至 5 次。色斑可能先变深再脱落。近期暴晒或正在使用光敏药物者不宜治疗。",
        descriptionEn:
            "Broad-spectrum light targets surface pigment and small vessels, usually over 3 to 5 sessions. Spots may darken before they flake away. It does not suit recently tanned skin or people on light-sensitising medicines.",
        risks: "发红、肿胀、灼伤、水疱、色素改变和黄褐斑加重，肤色较深者风险更高。",
        risksEn:
            "Redness, swelling, burns, blisters, changes in pigment and worse melasma. The risk is higher on darker skin.",
        aliases: ["光子", "强脉冲光", "guangzi", "ipl", "photorejuvenation"],
        anaesthesia: "none",
        recoveryDays: 3,
    },
    {
        slug: "fractional-laser",
        category: "skin",
        artwork: "treatment-skin-laser",
        name: "点阵激光",
        nameEn: "Fractional laser",
        summary: "促进皮肤重建，改善痘坑和肤质。",
        summaryEn: "Resurfaces the skin to soften acne scars and texture.",
        description:
            "激光在皮肤上形成微小的热损伤区，刺激胶原再生。痂皮约一周脱落，发红可能持续数周。瘢痕可以变浅，但不会完全消失。",
        descriptionEn:
            "The laser makes tiny columns of heat injury that prompt new collagen. Crusts shed in about a week, and redness can last for weeks. Scars become shallower but do not disappear.",
        risks: "持续发红、色素沉着（亚洲人皮肤较常见）、痤疮或疱疹复发、感染和瘢痕。",
        risksEn:
            "Lasting redness, darkening (common in Asian skin), flare-ups of acne or cold sores, infection and scars.",
        aliases: ["二氧化碳激光", "痘坑", "dianzhen", "co2 laser", "acne scars"],
        anaesthesia: "topical",
        recoveryDays: 10,
    },
    {
        slug: "radiofrequency-tightening",
        category: "skin",
        artwork: "treatment-jaw-contour",
        name: "射频紧肤",
        nameEn: "Radiofrequency tightening",
        summary: "加热真皮层，改善轻度松弛。",
        summaryEn: "Heats the deeper skin to firm mild laxity.",
        description:
            "射频能量使胶原收缩并再生，效果较温和，在 2 至 6 个月内逐渐显现。装有心脏起搏器等植入式电子设备者不能接受治疗。",
        descriptionEn:
            "Radiofrequency energy contracts collagen and prompts more to grow. The effect is modest and builds over 2 to 6 months. People with a pacemaker or another electronic implant cannot have it.",
        risks: "疼痛、发红、肿胀、烫伤、暂时麻木；少数情况下脂肪萎缩导致凹陷。",
        risksEn: "Pain, redness, swelling, burns, temporary numbness and, rarely, dents from loss of fat.",
        aliases: ["热玛吉", "射频", "抗衰", "remaji", "thermage", "rf"],
        anaesthesia: "topical",
        recoveryDays: 3,
    },
    {
        slug: "chemical-peel",
        category: "skin",
        artwork: "treatment-skin-care",
        name: "果酸焕肤",
        nameEn: "Chemical peel",
        summary: "以酸类溶液改善粉刺和暗沉。",
        summaryEn: "Treats clogged pores and dullness with an acid solution.",
        description:
            "涂抹果酸或水杨酸数分钟，去除表层角质。之后数天可能脱屑，须注意保湿和防晒。正在使用维 A 酸类药物者请告知医生。",
        descriptionEn:
            "Glycolic or salicylic acid is applied for a few minutes to lift the outer layer of skin. Expect some flaking, and use moisturiser and sunscreen. Tell the doctor if you use retinoids.",
        risks: "刺痛、发红、脱皮、色素改变、疱疹复发；少数情况下出现化学灼伤或瘢痕。",
        risksEn: "Stinging, redness, peeling, changes in pigment, cold sores and, rarely, chemical burns or scars.",
        aliases: ["刷酸", "水杨酸", "祛痘", "shuasuan", "glycolic", "acne"],
        anaesthesia: "none",
        recoveryDays: 5,
    },
];
