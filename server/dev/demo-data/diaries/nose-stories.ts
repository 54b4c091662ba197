import type { Story } from "./story";

export const NOSE_STORIES: Story[] = [
    {
        treatmentSlug: "rhinoplasty",
        title: "One month on, the tip is still settling",
        faces: ["nose-b", "square"],
        entries: {
            0: "A low bridge and a round tip. We agreed on ear cartilage and a modest height that suits my forehead.",
            1: "Breathing through my mouth all night was the worst part. My ear hurts more than my nose.",
            7: "Splint off. It looks wide and turned up, and my smile is stiff.",
            30: "The bridge has slimmed down, while the tip is firm and numb. My surgeon says to judge it at a year.",
        },
        comments: [
            ["When could you wear glasses again?", "Not yet! I was told six weeks at the least."],
            ["The profile looks very natural."],
        ],
    },
    {
        treatmentSlug: "rhinoplasty",
        title: "鼻综合 30 天，驼峰没有了",
        faces: ["nose-a", "square"],
        entries: {
            0: "一直介意侧面的驼峰。术前拍了 CT，医生把能改和不能改的都讲清楚了。",
            2: "全麻醒来有点恶心，鼻子塞着只能用嘴呼吸，一定要带润唇膏和吸管。",
            7: "拆了夹板和线，眼下还有黄色淤青，终于可以好好洗脸了。",
            30: "侧面线条顺了，正面还是有点肿。价格和下单时一致，没有加项。",
        },
        comments: [["需要住院吗？", "住了一晚，最好有人陪。"]],
    },
    {
        treatmentSlug: "rhinoplasty",
        title: "鼻孔不对称，准备等半年修复",
        faces: ["nose-b", "square"],
        isComplaint: true,
        entries: {
            0: "看了很多案例图就冲动下单了，面诊时医生只待了几分钟。",
            7: "拆线发现两边鼻孔大小不一样，咨询师说是肿胀不均。",
            45: "消肿后依然不对称，右侧通气也变差了。去公立医院看过，建议半年后再评估。很后悔没有多面诊几家。",
        },
        comments: [["抱抱，通气问题一定要留好病历。"], ["谢谢你愿意写出来。"]],
    },
    {
        treatmentSlug: "rhinoplasty",
        title: "Nobody warned me about the low mood",
        faces: ["nose-a", "square"],
        entries: {
            0: "I have thought about this for six years, so I expected to feel only excitement.",
            3: "I cried today and wished I had my old face back. I’m told this is common in the first week.",
            8: "Cast off. I don’t recognise my profile yet, but sleeping properly has helped a lot.",
            35: "I like it now. Tell a friend before you go, and have someone check on you every day.",
        },
        comments: [
            [
                "Day 4 here and I needed to read this.",
                "Be gentle with yourself, and tell your doctor if it doesn’t lift.",
            ],
        ],
    },
    {
        treatmentSlug: "rhinoplasty",
        title: "取肋软骨比鼻子疼多了",
        artwork: "lifestyle-recovery",
        entries: {
            1: "起床、咳嗽、笑都会扯到胸口的伤口，鼻子反而没什么感觉。",
            7: "可以自己慢慢起身了，鼻子拆线，胸口的疤大约两厘米。",
            30: "形态满意，就是鼻尖很硬，不能做猪鼻子动作。建议至少请两周假。",
        },
    },
    {
        treatmentSlug: "rhinoplasty",
        title: "Splint off today",
        faces: ["nose-b", "closeUp"],
        entries: {
            0: "Starting this diary so that I take photos in the same light each time.",
            1: "Puffy, blocked and sleepy. Congee and painkillers on schedule.",
            7: "Taking the splint off didn’t hurt. My skin is very oily underneath and the tip is twice its size.",
        },
    },
    {
        treatmentSlug: "rhinoplasty",
        title: "My first week, honestly",
        faces: ["nose-a", "closeUp"],
        reviewState: "pending",
        entries: {
            1: "Home after one night at the clinic. The packing is uncomfortable rather than painful.",
            7: "I can breathe again. Bruising slid down to my cheeks, which I’m told is just gravity.",
        },
    },
    {
        treatmentSlug: "nose-implant",
        title: "假体做高了，有点后悔",
        faces: ["nose-a", "closeUp"],
        entries: {
            0: "医生建议三毫米，是我自己坚持要再高一点。",
            7: "山根很高，想着消肿以后应该会好。",
            40: "拍照好看，生活里有点假，侧光下能看到轮廓。真的应该听医生的。",
        },
    },
    {
        treatmentSlug: "alar-reduction",
        title: "A small change with a visible scar",
        artwork: "treatment-nose",
        isUnverified: true,
        entries: {
            60: "My nostrils flare less when I smile. The lines in the creases still show without make-up, and this one cannot be undone.",
        },
    },
];
