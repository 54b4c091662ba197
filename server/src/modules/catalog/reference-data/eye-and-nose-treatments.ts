import type { ReferenceTreatment } from "./reference-treatment";

export const EYE_AND_NOSE_TREATMENTS: ReferenceTreatment[] = [
    {
        slug: "double-eyelid",
        category: "eye",
        artwork: "treatment-eyelid",
        name: "双眼皮手术",
        nameEn: "Double eyelid surgery",
        summary: "在局部麻醉下形成上睑皱襞。",
        summaryEn: "Creates an upper-lid crease, under local anaesthetic.",
        description:
            "医生通过埋线或切开的方式形成上睑皱襞，切开法可同时去除多余的皮肤和脂肪。埋线恢复较快，但皱襞可能变浅；切开法更持久，也更难修复。一般 5 至 7 天拆线，3 至 6 个月后形态稳定。",
        descriptionEn:
            "The surgeon forms a crease with buried sutures or an incision, which also allows spare skin and fat to be removed. Sutures heal faster but can loosen; an incision lasts longer and is harder to revise. Stitches come out after 5 to 7 days, and the shape settles over 3 to 6 months.",
        risks: "肿胀、淤青、两侧不对称、干眼、瘢痕、闭眼不全；极少数情况下会感染，或因眶内出血导致失明。",
        risksEn:
            "Swelling, bruising, uneven creases, dry eyes, scars, trouble closing the eyes and, rarely, infection or loss of sight from bleeding behind the eye.",
        aliases: ["重睑术", "双眼皮", "shuangyanpi", "chongjianshu", "double eyelid", "blepharoplasty"],
        anaesthesia: "local",
        recoveryDays: 14,
    },
    {
        slug: "eye-bag-removal",
        category: "eye",
        artwork: "treatment-under-eye",
        name: "祛眼袋",
        nameEn: "Eye bag removal",
        summary: "去除或重置下睑膨出的脂肪。",
        summaryEn: "Removes or repositions fat that bulges under the eyes.",
        description:
            "内切法从下睑内侧进入，皮肤表面不留切口；皮肤松弛者可能需要沿睫毛下缘外切。脂肪可被去除，或移至泪沟处。手术不能改善色素型黑眼圈。",
        descriptionEn:
            "An incision inside the lower lid leaves no visible scar; loose skin may need an incision just below the lashes. The fat is removed or moved into the tear trough. Surgery does not lighten dark circles caused by pigment.",
        risks: "淤青、结膜水肿、干眼、下睑凹陷、退缩或外翻；极少数情况下出现复视，或因眶内出血导致失明。",
        risksEn:
            "Bruising, swelling of the eye’s surface, dry eyes, hollowing, a lower lid that pulls down or turns out and, rarely, double vision or loss of sight from bleeding.",
        aliases: ["眼袋", "下睑成形术", "眶隔释放", "yandai", "eye bags", "lower eyelid", "lower blepharoplasty"],
        anaesthesia: "local",
        recoveryDays: 14,
    },
    {
        slug: "epicanthoplasty",
        category: "eye",
        artwork: "treatment-eye-proportions",
        name: "开内眼角",
        nameEn: "Inner corner surgery",
        summary: "松解遮盖内眼角的皮肤皱襞。",
        summaryEn: "Releases the fold of skin that covers the inner corner of the eye.",
        description:
            "通过小皮瓣调整内眦赘皮，使内眼角显露更多，常与双眼皮手术同时进行。该部位瘢痕可能发红数月，矫正过度后很难复原。",
        descriptionEn:
            "Small skin flaps reshape the epicanthal fold so that more of the inner corner shows. It is often combined with double eyelid surgery. Scars here can stay red for months, and overcorrection is hard to reverse.",
        risks: "可见或增生性瘢痕、不对称、矫正过度、赘皮复发；少数情况下会损伤泪小管。",
        risksEn:
            "Visible or raised scars, asymmetry, overcorrection, return of the fold and, rarely, injury to a tear duct.",
        aliases: ["开眼角", "内眦赘皮矫正", "kaiyanjiao", "epicanthoplasty"],
        anaesthesia: "local",
        recoveryDays: 14,
    },
    {
        slug: "ptosis-correction",
        category: "eye",
        artwork: "treatment-eye-close-up",
        name: "上睑下垂矫正",
        nameEn: "Drooping eyelid repair",
        summary: "调整提上睑肌，抬高下垂的上睑。",
        summaryEn: "Tightens the muscle that lifts the upper eyelid.",
        description:
            "医生缩短或重新固定提上睑肌。术前须检查肌力，并排除神经或肌肉疾病。突然出现的上睑下垂应立即到医院就诊。",
        descriptionEn:
            "The surgeon shortens or reattaches the levator muscle. An examination must first measure its strength and rule out nerve or muscle disease. An eyelid that droops suddenly needs urgent hospital care.",
        risks: "矫正不足或过度、不对称、闭眼不全、干眼及角膜损伤、出血、感染，可能需要再次手术。",
        risksEn:
            "Under- or overcorrection, asymmetry, incomplete closing with dry eyes or damage to the cornea, bleeding, infection and the need for a second operation.",
        aliases: ["提肌", "上睑下垂", "tiji", "ptosis"],
        anaesthesia: "local",
        recoveryDays: 21,
    },
    {
        slug: "eyelid-revision",
        category: "eye",
        artwork: "treatment-under-eye",
        name: "双眼皮修复",
        nameEn: "Eyelid revision",
        summary: "调整既往手术形成的重睑形态。",
        summaryEn: "Adjusts the crease from an earlier eyelid operation.",
        description:
            "医生松解瘢痕并重建皱襞，有时需要移植脂肪。通常须在上次手术至少 6 个月后进行。因可用组织较少，效果比初次手术更难预测。",
        descriptionEn:
            "The surgeon releases scar tissue and rebuilds the crease, sometimes with a fat graft. It normally waits at least 6 months after the last operation. With less tissue left, the result is less predictable than the first time.",
        risks: "肿胀时间较长、瘢痕加重、仍不对称、上睑下垂、闭眼不全；极少数情况下会感染或失明。",
        risksEn:
            "Longer swelling, more scarring, remaining asymmetry, a drooping lid, trouble closing the eyes and, rarely, infection or loss of sight.",
        aliases: ["眼修复", "重睑修复", "yanxiufu", "revision blepharoplasty"],
        anaesthesia: "local",
        recoveryDays: 30,
    },
    {
        slug: "rhinoplasty",
        category: "nose",
        artwork: "treatment-nose",
        name: "鼻综合整形",
        nameEn: "Rhinoplasty",
        summary: "用软骨或假体调整鼻背与鼻尖。",
        summaryEn: "Reshapes the bridge and tip with cartilage or an implant.",
        description:
            "医生调整鼻骨和软骨，并可能取用耳、鼻中隔或肋软骨。术后约佩戴一周夹板，大部分肿胀在一个月内消退，鼻尖定型可能需要一年。",
        descriptionEn:
            "The surgeon reshapes bone and cartilage, and may take a graft from the ear, septum or rib. A splint stays on for about a week. Most swelling goes within a month, but the tip can take a year to settle.",
        risks: "出血、感染、通气不畅、麻木、歪斜、移植物变形或外露、鼻中隔穿孔及全麻风险；取肋软骨可能导致气胸。",
        risksEn:
            "Bleeding, infection, blocked breathing, numbness, a crooked result, a graft that warps or comes through the skin, a hole in the septum and the risks of general anaesthesia. Taking rib cartilage can collapse a lung.",
        aliases: ["鼻综合", "隆鼻", "肋骨鼻", "longbi", "bizonghe", "nose job"],
        anaesthesia: "general",
        recoveryDays: 30,
    },
    {
        slug: "nose-implant",
        category: "nose",
        artwork: "treatment-profile",
        name: "假体隆鼻",
        nameEn: "Nose bridge implant",
        summary: "植入硅胶或膨体，垫高鼻梁。",
        summaryEn: "Raises the bridge with a silicone or ePTFE implant.",
        description: "经鼻孔内切口植入雕刻好的假体。请索取并保存假体的注册证号和标签。假体日后可能需要更换或取出。",
        descriptionEn:
            "A carved implant is placed through an incision inside the nostril. Ask for its registration number and keep its label. An implant may need replacing or removing later in life.",
        risks: "感染、假体移位或轮廓显现、皮肤变薄、包膜挛缩、假体外露，这些问题可能在多年后出现。",
        risksEn:
            "Infection, an implant that shifts or shows, thinning skin, scar tissue that shortens the nose and an implant that breaks through the skin, even years later.",
        aliases: ["隆鼻", "硅胶隆鼻", "膨体", "longbi", "augmentation rhinoplasty"],
        anaesthesia: "sedation",
        recoveryDays: 14,
    },
    {
        slug: "alar-reduction",
        category: "nose",
        artwork: "treatment-nose",
        name: "鼻翼缩小",
        nameEn: "Nostril reduction",
        summary: "切除少量组织，收窄鼻翼。",
        summaryEn: "Narrows the base of the nose by removing a small wedge of tissue.",
        description: "切口位于鼻孔内侧或鼻翼沟，约一周拆线。切除的组织无法复原，因此通常宜保守。",
        descriptionEn:
            "The incisions lie inside the nostril or in the crease beside it, and stitches come out after about a week. Removed tissue cannot be put back, so surgeons usually take little.",
        risks: "可见瘢痕、鼻孔不对称、鼻孔过窄影响通气、出血和感染。",
        risksEn: "Visible scars, uneven nostrils, narrowing that restricts breathing, bleeding and infection.",
        aliases: ["缩鼻翼", "suobiyi", "alarplasty", "alar reduction"],
        anaesthesia: "local",
        recoveryDays: 10,
    },
];
