import type { ReferenceTreatment } from "./reference-treatment";

export const INJECTABLE_TREATMENTS: ReferenceTreatment[] = [
    {
        slug: "dermal-filler",
        category: "injectable",
        artwork: "treatment-injectable",
        name: "玻尿酸填充",
        nameEn: "Dermal filler",
        summary: "注射透明质酸，补充容量或调整轮廓。",
        summaryEn: "Adds volume or contour with hyaluronic acid gel.",
        description:
            "效果即刻可见，一般维持 6 至 18 个月。请当面查验未拆封的产品，并确认机构备有溶解酶。如出现剧痛、皮肤发白或视力变化，须立即急诊。",
        descriptionEn:
            "The result shows at once and usually lasts 6 to 18 months. Ask to see the sealed product, and check that the clinic stocks the dissolving enzyme. Severe pain, pale or mottled skin, or any change in vision is an emergency.",
        risks: "淤青、肿胀、结节、移位和感染；少数情况下堵塞血管，可致皮肤坏死、失明或脑卒中，鼻部和眉间风险最高。",
        risksEn:
            "Bruising, swelling, lumps, migration and infection. Rarely, filler blocks an artery and causes skin death, blindness or stroke, most often from the nose or between the brows.",
        aliases: ["玻尿酸", "透明质酸", "boniaosuan", "hyaluronic acid", "filler"],
        anaesthesia: "topical",
        recoveryDays: 7,
    },
    {
        slug: "botulinum-toxin",
        category: "injectable",
        artwork: "treatment-injectable",
        name: "肉毒素除皱",
        nameEn: "Anti-wrinkle injections",
        summary: "以肉毒毒素放松肌肉，淡化表情纹。",
        summaryEn: "Softens expression lines with botulinum toxin.",
        description:
            "少量注射于额部、眉间或眼周，数天内起效，维持约 3 至 4 个月。肉毒毒素是处方药，孕期、哺乳期及重症肌无力患者不宜使用。",
        descriptionEn:
            "Small doses relax muscles of the forehead, frown or eye area. It works within days and lasts about 3 to 4 months. It is a prescription medicine, and is not for use in pregnancy, while breastfeeding or with myasthenia gravis.",
        risks: "淤青、头痛、眉或上睑下垂、表情不对称；极少数情况下毒素扩散，引起吞咽或呼吸困难，须立即急诊。",
        risksEn:
            "Bruising, headache, a drooping brow or eyelid and uneven expression. Rarely, the toxin spreads and makes swallowing or breathing hard, which is an emergency.",
        aliases: ["肉毒素", "除皱针", "保妥适", "roudusu", "botox", "botulinum toxin"],
        anaesthesia: "none",
        recoveryDays: 2,
    },
    {
        slug: "masseter-reduction",
        category: "injectable",
        artwork: "treatment-jaw-contour",
        name: "瘦脸针",
        nameEn: "Jaw slimming injections",
        summary: "以肉毒毒素缩小肥大的咬肌。",
        summaryEn: "Shrinks enlarged chewing muscles with botulinum toxin.",
        description:
            "咬肌在 4 至 8 周内逐渐变小，效果维持约半年。对骨骼或脂肪造成的脸宽无效。孕期、哺乳期及神经肌肉疾病患者不宜使用。",
        descriptionEn:
            "The masseter muscles shrink over 4 to 8 weeks, and the effect lasts about 6 months. It does nothing for width that comes from bone or fat. It is not for use in pregnancy, while breastfeeding or with a neuromuscular disease.",
        risks: "咀嚼无力、笑容不对称、面颊凹陷或松弛、局部鼓包；极少数情况下出现吞咽或呼吸困难。",
        risksEn:
            "Weak chewing, an uneven smile, hollow or sagging cheeks, bulging when you clench and, rarely, difficulty swallowing or breathing.",
        aliases: ["咬肌", "肉毒素", "shoulianzhen", "masseter", "botox"],
        anaesthesia: "none",
        recoveryDays: 2,
    },
    {
        slug: "lip-filler",
        category: "injectable",
        artwork: "treatment-lips",
        name: "玻尿酸丰唇",
        nameEn: "Lip filler",
        summary: "注射透明质酸，调整唇形和饱满度。",
        summaryEn: "Shapes and plumps the lips with hyaluronic acid.",
        description: "通常注射不超过 1 毫升，最初几天肿胀明显，效果维持约 6 至 12 个月。有唇疱疹病史者请提前告知医生。",
        descriptionEn:
            "Usually 1 ml or less is injected. Swelling is marked for the first few days, and the result lasts about 6 to 12 months. Tell the doctor if you get cold sores.",
        risks: "肿胀、淤青、结节、不对称、移位、疱疹复发；少数情况下堵塞血管，导致组织坏死，极少数可致失明。",
        risksEn:
            "Swelling, bruising, lumps, asymmetry, migration, cold sores and, rarely, a blocked artery that kills tissue or, very rarely, harms sight.",
        aliases: ["丰唇", "嘟嘟唇", "fengchun", "lip augmentation"],
        anaesthesia: "topical",
        recoveryDays: 7,
    },
    {
        slug: "skin-booster",
        category: "injectable",
        artwork: "treatment-skin-hydration",
        name: "水光针",
        nameEn: "Skin booster",
        summary: "浅层微量注射透明质酸，为皮肤补水。",
        summaryEn: "Hydrates the skin with shallow micro-injections of hyaluronic acid.",
        description: "一个疗程通常 3 次，间隔约一个月。只能使用获批用于注射的第三类医疗器械产品，化妆品不得注射。",
        descriptionEn:
            "A course is usually 3 sessions, about a month apart. Only products approved for injection as Class III medical devices may be used; cosmetics must never be injected.",
        risks: "针眼、淤青、小丘疹、过敏、感染和肉芽肿；极少数情况下堵塞血管。",
        risksEn:
            "Needle marks, bruising, small bumps, allergy, infection, inflamed nodules and, very rarely, a blocked blood vessel.",
        aliases: ["水光", "中胚层", "shuiguangzhen", "mesotherapy"],
        anaesthesia: "topical",
        recoveryDays: 3,
    },
];
