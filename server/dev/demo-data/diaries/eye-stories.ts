import type { Story } from "./story";

export const EYE_STORIES: Story[] = [
    {
        treatmentSlug: "double-eyelid",
        title: "The crease finally looks like mine",
        faces: ["eye-a", "closeUp"],
        entries: {
            0: "Ten years of eyelid tape. I saw three surgeons and chose the one who talked me out of a wide crease.",
            1: "The injections stung, the rest was only tugging. Ice for 15 minutes every hour and I slept propped up.",
            7: "Stitches out in five minutes. The fold looks far too high and I panicked, but the nurse says that is swelling.",
            30: "Swelling is mostly gone, though my left lid is still puffy in the morning. Week one was harder than I expected, so plan for real rest.",
        },
        comments: [
            ["How many days did you take off work?", "Nine, with the weekend. I wore thick glasses for another week."],
            ["Thank you for showing day 1. Most people only post the end."],
            ["Can you see the scar with your eyes closed?", "A thin pink line. It fades a little every week."],
        ],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "全切满月，终于不用贴双眼皮贴了",
        faces: ["eye-b", "square"],
        entries: {
            0: "肿眼泡加单眼皮，面诊时医生建议做六毫米的开扇，少量去脂，不开眼角。",
            1: "我上周还在犹豫，昨天就做了双眼皮手术。麻药退了有点胀痛，冰敷之后好很多。",
            7: "今天拆线，像被蚊子叮。淤青从紫色变成黄色，戴框架眼镜可以出门了。",
            30: "满月复查，医生说恢复正常。早上还有一点肉条感，下午就自然了，同事只觉得我精神了。",
        },
        comments: [["请问多久可以化眼妆？", "我是第四周才开始画的，卸妆要很轻。"], ["宽度好自然，收藏了。"]],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "Uneven at three months, and I regret rushing",
        faces: ["eye-b", "closeUp"],
        isComplaint: true,
        entries: {
            0: "I booked because the price was low. The consultation took about ten minutes and was mostly with a salesperson.",
            7: "The right crease sits visibly higher than the left. They told me to wait and it would even out.",
            30: "Still about 2 mm apart. I asked for the surgeon and got a message from the front desk.",
            90: "It has not evened out. Another surgeon says I must wait six months before a revision. Meet the person who will operate before you pay.",
        },
        comments: [
            ["I’m so sorry. Did you make a claim?", "I’m collecting my photos and records for it now."],
            ["This made me book a second consultation. Thank you."],
        ],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "到店被加价三千，效果也一般",
        faces: ["eye-a", "square"],
        isComplaint: true,
        entries: {
            1: "躺上手术台前才说必须加去皮去脂，多收了三千。当时太紧张，没敢拒绝。",
            7: "拆线的不是给我做手术的医生，问什么都说正常，感觉很敷衍。",
            21: "消肿后形状还行，但比沟通的宽。提醒大家把总价写进单子里再签字。",
        },
        comments: [["同款经历，临时加项真的很被动。"], ["可以在订单里申请赔付的。", "谢谢，正在准备材料。"]],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "Back at my desk on day 10",
        faces: ["eye-b", "square"],
        entries: {
            0: "My lids were uneven, one single and one inner fold. I only want them to match.",
            3: "Day three is the peak. I can barely see my phone, so podcasts are saving me.",
            7: "Much better after the stitches came out. Warm compresses from today.",
            14: "I went back on day 10 and two people noticed. Screens dry my eyes by the afternoon, so I keep drops nearby.",
        },
        comments: [["Which drops did you use?", "Preservative-free ones from the clinic. Ask your own doctor first."]],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "疤痕增生期真的会焦虑",
        faces: ["eye-a", "square"],
        entries: {
            0: "皮肤偏薄，医生提前说过红印可能退得比别人慢，我有心理准备。",
            6: "明天拆线，伤口有点痒，忍住没有揉。每天用生理盐水清洁两次。",
            30: "切口发红发硬，闭眼很明显。复诊说是增生期，开了祛疤凝胶。",
            60: "硬结软了一大半，颜色也淡了。恢复是按月算的，别像我一样天天照镜子。",
        },
        comments: [["我现在第 25 天，看到这篇安心多了。", "会好的，有疑问就去复诊。"]],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "At 41, it was about seeing better",
        artwork: "lifestyle-recovery",
        entries: {
            1: "My lids had started resting on my lashes. The operation took 70 minutes and I went home by taxi.",
            8: "More bruising than the younger patients here. I was warned that it can last three weeks at my age.",
            28: "My eyes feel lighter and I no longer raise my brows to read. The change is small, which is what I asked for.",
        },
    },
    {
        treatmentSlug: "double-eyelid",
        title: "术后一周，还在肿",
        faces: ["eye-b", "closeUp"],
        entries: {
            0: "攒了半年的钱，面诊两次才定下来。术前查了血常规和凝血。",
            2: "比昨天更肿，眼睛只能睁一条缝，不太疼，就是很无聊。",
            7: "拆完线舒服多了，现在看着很宽很假，等满月再来更新。",
        },
        comments: [["蹲一个满月更新！"]],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "Nice shape, but my eyes are dry",
        faces: ["eye-a", "closeUp"],
        entries: {
            0: "I wear contact lenses every day and already had mild dryness, which I told the surgeon.",
            7: "My lids don’t fully close at night yet. I use ointment before bed.",
            32: "They close properly now, but I still can’t wear lenses for more than four hours. I like the look and I’m not sure it was worth it.",
        },
    },
    {
        treatmentSlug: "double-eyelid",
        title: "男生做窄双，没人看出来",
        entries: {
            1: "因为倒睫才决定做，要求只有一个：越窄越好。手术四十分钟结束。",
            7: "拆线后就上班了，有人问就说过敏。淤青集中在眼尾。",
            30: "睫毛不扎眼睛了，外观变化很小。不放照片了，有问题可以留言。",
        },
        comments: [["多久能健身？", "第四周开始慢跑，力量训练还没恢复。"]],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "Two weeks in and the bruising has gone",
        faces: ["eye-a", "square"],
        isByTestConsumer: true,
        entries: {
            0: "Surgery is tomorrow. I’ve stocked the freezer, washed my hair and taken these photos by the window.",
            1: "Swollen and tight, but the pain is a 3 out of 10. The clinic phoned this morning to check on me.",
            7: "Stitches are out. There is still yellow under my right eye, and the crease is higher than it will be.",
            14: "I went out without glasses for the first time. The ends of the line are still a little bumpy.",
        },
        comments: [["Looking good! Did you sleep sitting up?", "Two pillows for the first five nights."]],
    },
    {
        treatmentSlug: "double-eyelid",
        title: "第三天，肿成悲伤蛙",
        faces: ["eye-b", "square"],
        reviewState: "pending",
        entries: {
            0: "术前留个底，左眼内双右眼单，希望做完能对称一点。",
            3: "今天是最肿的一天，冰袋不离手。医生说明天开始会慢慢消。",
        },
    },
    {
        treatmentSlug: "double-eyelid",
        title: "五年前的埋线，现在松了",
        isUnverified: true,
        entries: {
            1825: "大学时在老家做的埋线，前三年很好，现在右眼几乎看不见了。眼皮厚的朋友要有心理准备，它不一定是永久的。",
        },
    },
    {
        treatmentSlug: "eye-bag-removal",
        title: "What helped in my first week",
        artwork: "lifestyle-recovery",
        isUnverified: true,
        entries: {
            3: "A gel mask that stays soft when cold, a wedge pillow, a straw, and meals cooked in advance. Nothing else I bought was needed.",
        },
        comments: [["The wedge pillow is such a good tip."]],
    },
    {
        treatmentSlug: "eye-bag-removal",
        title: "内切眼袋，泪沟反而明显了",
        artwork: "treatment-under-eye",
        entries: {
            1: "从眼睑里面做的，外面没有伤口，流了一点带血丝的眼泪。",
            7: "基本不肿了，眼白有一小块出血，医生说会自己吸收。",
            30: "眼袋确实没了，但泪沟显得更深。面诊时最好问清楚要不要做脂肪重置。",
        },
    },
    {
        treatmentSlug: "epicanthoplasty",
        title: "The inner corners stayed red for weeks",
        faces: ["eye-b", "closeUp"],
        entries: {
            0: "I asked for the smallest change possible, about a millimetre on each side.",
            7: "Tiny stitches out today. The corners itch and look raw up close.",
            30: "The marks are raised and pink. Concealer covers them, but I was not ready for how slowly this area heals.",
        },
    },
];
