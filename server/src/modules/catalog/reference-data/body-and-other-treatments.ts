import type { ReferenceTreatment } from "./reference-treatment";

export const BODY_AND_OTHER_TREATMENTS: ReferenceTreatment[] = [
    {
        slug: "liposuction",
        category: "body",
        artwork: "treatment-body-contour",
        name: "吸脂塑形",
        nameEn: "Liposuction",
        summary: "通过小切口吸除局部脂肪。",
        summaryEn: "Removes pockets of fat through small incisions.",
        description:
            "吸脂用于调整局部轮廓，不是减重方法。术后需穿塑身衣 4 至 6 周或更久，约半年定型。单次吸脂量越大，风险越高。",
        descriptionEn:
            "Liposuction changes the contour of an area; it is not a way to lose weight. A compression garment is worn for 4 to 6 weeks or more, and the shape settles in about 6 months. The risk rises with the volume removed.",
        risks: "凹凸不平、麻木、血肿、积液和感染；少数情况下发生血栓、脂肪栓塞、内脏损伤或麻醉药中毒，可危及生命。",
        risksEn:
            "An uneven surface, numbness, collections of blood or fluid and infection. Rarely, blood clots, fat embolism, organ injury or anaesthetic toxicity, which can be fatal.",
        aliases: ["吸脂", "抽脂", "xizhi", "chouzhi", "lipo"],
        anaesthesia: "general",
        recoveryDays: 30,
    },
    {
        slug: "fat-freezing",
        category: "body",
        artwork: "treatment-body-contour",
        name: "冷冻减脂",
        nameEn: "Fat freezing",
        summary: "以低温减少局部皮下脂肪，无需手术。",
        summaryEn: "Reduces a small bulge of fat by cooling it, without surgery.",
        description:
            "治疗头冷却皮下脂肪，效果较温和，2 至 3 个月后显现。患有冷球蛋白血症等寒冷相关疾病，或治疗部位有疝者不宜治疗。",
        descriptionEn:
            "An applicator cools the fat under the skin. The change is modest and shows after 2 to 3 months. It does not suit people with cold-related blood disorders or a hernia in the area.",
        risks: "麻木、淤青、迟发性疼痛、冻伤；少数人脂肪反而增生，需要手术处理。",
        risksEn:
            "Numbness, bruising, delayed pain and cold burns. In a few people the fat grows instead, and needs surgery.",
        aliases: ["冷冻溶脂", "酷塑", "lengdongrongzhi", "cryolipolysis", "coolsculpting"],
        anaesthesia: "none",
        recoveryDays: 3,
    },
    {
        slug: "breast-augmentation",
        category: "body",
        artwork: "treatment-body-contour",
        name: "假体隆胸",
        nameEn: "Breast augmentation",
        summary: "植入假体，增加乳房体积。",
        summaryEn: "Increases breast size with implants.",
        description:
            "假体置于乳腺或胸肌下方，约 6 周内避免剧烈运动。假体并非终身使用，需要定期影像检查，日后可能需要再次手术。",
        descriptionEn:
            "Implants are placed under the breast tissue or chest muscle. Avoid strenuous exercise for about 6 weeks. Implants are not lifetime devices: they need regular scans, and further surgery is likely in time.",
        risks: "包膜挛缩、假体破裂或移位、出血、感染、感觉改变、影响哺乳和乳腺筛查，以及全麻风险；罕见假体相关淋巴瘤（BIA-ALCL）。",
        risksEn:
            "Hardening around the implant, rupture, shifting, bleeding, infection, changed sensation, effects on breastfeeding and screening, the risks of general anaesthesia and, rarely, an implant-related lymphoma (BIA-ALCL).",
        aliases: ["隆胸", "丰胸", "longxiong", "breast implants"],
        anaesthesia: "general",
        recoveryDays: 42,
    },
    {
        slug: "laser-hair-removal",
        category: "body",
        artwork: "treatment-skin-laser",
        name: "激光脱毛",
        nameEn: "Laser hair removal",
        summary: "以激光作用于毛囊，长期减少毛发。",
        summaryEn: "Reduces hair for the long term by heating the follicles.",
        description:
            "通常需要 6 次左右，间隔 4 至 8 周。对白色或浅色毛发效果差。治疗前后应避免日晒，治疗前不要拔毛或蜜蜡脱毛。",
        descriptionEn:
            "It usually takes about 6 sessions, 4 to 8 weeks apart, and works poorly on white or fair hair. Avoid the sun before and after, and do not pluck or wax beforehand.",
        risks: "发红、毛囊炎、灼伤、色素改变；少数情况下留下瘢痕或毛发反而增多。",
        risksEn: "Redness, inflamed follicles, burns, changes in pigment and, rarely, scars or increased hair growth.",
        aliases: ["脱毛", "冰点脱毛", "tuomao", "epilation"],
        anaesthesia: "none",
        recoveryDays: 1,
    },
    {
        slug: "hair-transplant",
        category: "other",
        artwork: "treatment-hair",
        name: "植发",
        nameEn: "Hair transplant",
        summary: "将后枕部毛囊移植到稀疏部位。",
        summaryEn: "Moves follicles from the back of the head to thinning areas.",
        description:
            "毛囊被逐个提取并植入，手术需数小时。移植的头发会先脱落，9 至 12 个月后看到最终效果。植发不能阻止原有头发继续脱落。",
        descriptionEn:
            "Follicles are taken and placed one by one over several hours. The moved hair sheds first, and the result shows after 9 to 12 months. A transplant does not stop the loss of other hair.",
        risks: "肿胀、毛囊炎、麻木、暂时性脱发、成活率低、发际线不自然、供区稀疏或瘢痕。",
        risksEn:
            "Swelling, inflamed follicles, numbness, temporary shedding, poor growth, an unnatural hairline and thinning or scars where hair was taken.",
        aliases: ["毛发移植", "发际线", "zhifa", "fue", "hairline"],
        anaesthesia: "local",
        recoveryDays: 14,
    },
    {
        slug: "chin-augmentation",
        category: "other",
        artwork: "treatment-jaw-contour",
        name: "假体隆下巴",
        nameEn: "Chin implant",
        summary: "植入假体，调整下巴的长度和突度。",
        summaryEn: "Brings the chin forward with an implant.",
        description: "假体经口内或颏下切口植入，术后数天宜进软食。假体不能矫正咬合问题，此类情况应先咨询口腔颌面外科。",
        descriptionEn:
            "The implant is placed through the mouth or under the chin, and you eat soft food for some days. It cannot correct a bite problem, which needs a jaw surgeon’s opinion first.",
        risks: "感染、假体移位、不对称、假体下骨吸收，以及下唇或下巴麻木，少数为永久性。",
        risksEn:
            "Infection, shifting, asymmetry, wearing of the bone beneath and numbness of the lower lip or chin, which is occasionally permanent.",
        aliases: ["垫下巴", "隆颏", "dianxiaba", "mentoplasty", "chin augmentation"],
        anaesthesia: "sedation",
        recoveryDays: 14,
    },
    {
        slug: "facial-fat-grafting",
        category: "other",
        artwork: "treatment-lips",
        name: "面部脂肪填充",
        nameEn: "Facial fat transfer",
        summary: "用自体脂肪填充面部凹陷。",
        summaryEn: "Fills hollows of the face with your own fat.",
        description:
            "从腹部或大腿抽取脂肪，处理后注入面部。部分脂肪会在 3 至 6 个月内被吸收，可能需要再次填充。与玻尿酸不同，脂肪无法溶解。",
        descriptionEn:
            "Fat is drawn from the abdomen or thigh, purified and injected. Part of it is absorbed over 3 to 6 months, so a second session may be needed. Unlike hyaluronic acid, it cannot be dissolved.",
        risks: "肿胀、结节、囊肿、吸收不均、填充过度和感染；少数情况下脂肪栓塞，可致失明、脑卒中甚至死亡。",
        risksEn:
            "Swelling, lumps, cysts, uneven absorption, overfilling and infection. Rarely, fat blocks an artery and causes blindness, stroke or death.",
        aliases: ["自体脂肪", "脂肪移植", "zhifangtianchong", "fat grafting", "lipofilling"],
        anaesthesia: "sedation",
        recoveryDays: 21,
    },
];
