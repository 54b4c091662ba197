import type { Story } from "./story";

export const SKIN_STORIES: Story[] = [
    {
        treatmentSlug: "picosecond-laser",
        title: "Sun spots after one laser session",
        faces: ["skin-a", "square"],
        entries: {
            0: "Freckles and sun spots from years of cycling. The doctor checked for melasma before agreeing to treat me.",
            1: "It felt like hot rubber bands for ten minutes. Every spot has turned darker, as promised.",
            7: "The tiny crusts came off by themselves when I washed my face. The skin beneath is pink.",
            30: "About two thirds have gone. I wear a hat and sunscreen daily, and I’ll decide on a second session in spring.",
        },
        comments: [
            ["Could you go to work the next day?", "Yes, in a mask. No make-up until the crusts were gone."],
            ["Did they open the tip in front of you?"],
        ],
    },
    {
        treatmentSlug: "picosecond-laser",
        title: "皮秒后反黑了，记录一下",
        faces: ["skin-b", "square"],
        isComplaint: true,
        entries: {
            0: "肤色偏深，术前没有人跟我提过反黑的风险，也没有做测试光斑。",
            2: "两颊又红又烫，比别人的日记里严重，敷了一晚上冷敷贴。",
            7: "掉痂后看着很干净，以为成功了。",
            20: "颧骨位置比做之前还深。皮肤科说是炎症后色沉，要三到六个月才会慢慢退。",
        },
        comments: [["我也反黑过，四个月才退，一定严格防晒。", "谢谢，有点信心了。"]],
    },
    {
        treatmentSlug: "picosecond-laser",
        title: "雀斑淡了七成，可以素颜出门",
        faces: ["skin-b", "square"],
        entries: {
            0: "遗传性雀斑，从小就有。先做了皮肤检测，医生说一到两次会有改善。",
            1: "敷麻四十分钟，打的时候能闻到焦味，红了大概五个小时。",
            7: "痂掉得差不多了，千万别用手抠，这几天只用清水洗脸。",
            30: "效果超出预期。医生也说了雀斑可能复发，防晒是一辈子的事。",
        },
        comments: [["冬天做是不是更好？", "医生说季节不是关键，防晒才是。"]],
    },
    {
        treatmentSlug: "picosecond-laser",
        title: "Honestly, I can’t see much difference",
        faces: ["skin-a", "closeUp"],
        entries: {
            0: "I want to fade old acne marks before my sister’s wedding.",
            3: "The redness went in a day. There are no crusts, as they used a gentle setting.",
            8: "Maybe slightly brighter. The staff were kind and nobody pushed a package, but one session is not enough for marks like mine.",
        },
    },
    {
        treatmentSlug: "picosecond-laser",
        title: "第二次皮秒，恢复快多了",
        artwork: "lifestyle-skincare",
        entries: {
            1: "和第一次隔了三个月，这次只补打剩下的几颗斑，十分钟就结束。",
            4: "结痂很薄，不仔细看发现不了。保湿用的还是最基础的乳液。",
            7: "已经掉完了。不需要买很贵的修复套装，做好保湿和防晒就够了。",
        },
    },
    {
        treatmentSlug: "picosecond-laser",
        title: "A breakout in week one, clear by week four",
        faces: ["skin-b", "closeUp"],
        entries: {
            0: "Uneven tone on both cheeks. I stopped retinol a week ago, as instructed.",
            6: "Small itchy bumps everywhere. I sent the doctor a photo and she saw me the same day, free of charge.",
            28: "The bumps settled in a few days and my tone is more even. I value the aftercare more than the laser.",
        },
    },
    {
        treatmentSlug: "picosecond-laser",
        title: "Laser, the morning after",
        faces: ["skin-a", "square"],
        isUnverified: true,
        reviewState: "rejected",
        isByTestConsumer: true,
        entries: { 1: "Red and warm, like sunburn. If you have questions, add me on WeChat, my ID is in my nickname." },
    },
    {
        treatmentSlug: "intense-pulsed-light",
        title: "午休做了光子，下午照常开会",
        artwork: "treatment-skin-laser",
        entries: {
            0: "主要想改善泛红和暗沉，确认过近一个月没有暴晒。",
            1: "闪光比疼更吓人，做完微红，一个小时就退了。",
            7: "脸亮了一点，毛孔没什么变化。属于要定期做的项目，预算要算长期的。",
        },
    },
    {
        treatmentSlug: "fractional-laser",
        title: "Acne scars: the downtime is real",
        faces: ["skin-a", "closeUp"],
        entries: {
            0: "Rolling scars on both cheeks. I was told to expect three sessions and partial improvement.",
            2: "Swollen, weeping and covered in a grid. I would not have wanted to see anyone today.",
            10: "The peeling has finished but I’m still pink.",
            45: "The shallow scars are softer and the deep ones are unchanged. Perhaps 20% better.",
        },
        comments: [["Would you go again?", "Yes, but I’d book a full week at home."]],
    },
    {
        treatmentSlug: "radiofrequency-tightening",
        title: "花了一万多，变化只有自己看得出",
        artwork: "treatment-jaw-contour",
        entries: {
            1: "下颌缘最疼，中途让医生调低了能量。治疗头是当面拆封验真的。",
            30: "摸起来紧实一点，拍照对比几乎看不出来，性价比见仁见智。",
        },
    },
    {
        treatmentSlug: "chemical-peel",
        title: "My very plain routine after a peel",
        artwork: "lifestyle-skincare",
        isUnverified: true,
        entries: {
            5: "Gentle cleanser, plain moisturiser, sunscreen, and nothing else. I flaked around the mouth on days three and four, then it was over.",
        },
    },
    {
        treatmentSlug: "skin-booster",
        title: "水光针的针眼三天才消",
        artwork: "treatment-skin-hydration",
        isUnverified: true,
        entries: { 3: "都说第二天就能见人，我的针眼到第三天才消，眼下还青了一小块。有重要安排的话提前一周做。" },
    },
];
