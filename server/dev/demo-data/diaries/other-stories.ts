import type { Story } from "./story";

export const OTHER_STORIES: Story[] = [
    {
        treatmentSlug: "dermal-filler",
        title: "One syringe in the chin was enough",
        artwork: "article-profile-balance",
        entries: {
            0: "I expected to be sold two syringes. The doctor suggested starting with one.",
            1: "Tender, like a bruise. I scanned the code on the box before it was opened.",
            7: "The swelling has gone and my profile is more balanced. Nobody has guessed.",
        },
        comments: [["Good tip about scanning the box."]],
    },
    {
        treatmentSlug: "dermal-filler",
        title: "泪沟填完发青，最后溶掉了",
        artwork: "treatment-under-eye",
        isComplaint: true,
        entries: {
            1: "刚打完很平整，当时特别满意。",
            7: "笑的时候有一条鼓起来，自然光下透着青色。",
            24: "医生说是打得太浅，今天打了溶解酶。钱花了，脸回到原点，泪沟真的很考验技术。",
        },
        comments: [["溶解要另外收费吗？", "一开始要收，沟通了很久才免掉。"]],
    },
    {
        treatmentSlug: "dermal-filler",
        title: "法令纹浅了，但没有消失",
        artwork: "treatment-injectable",
        entries: {
            1: "用的钝针，酸胀感明显。医生让我留观半小时，交代了皮肤发白或剧痛要马上联系。",
            3: "左边有一点淤青，吃饭时能感觉到异物感。",
            8: "已经摸不到了。纹路浅了一半左右，和面诊时说的一致。",
        },
    },
    {
        treatmentSlug: "masseter-reduction",
        title: "瘦脸针一个月，啃不动牛肉干",
        artwork: "treatment-jaw-contour",
        entries: {
            1: "两边各打三个点，五分钟结束，几乎没有感觉。",
            7: "咬硬的东西开始发酸，外观还没有变化。",
            30: "下半张脸小了一圈，夜里磨牙也少了。大笑时有一点不自然，医生说会慢慢恢复。",
        },
    },
    {
        treatmentSlug: "botulinum-toxin",
        title: "Smooth forehead, heavy brows",
        entries: {
            3: "Nothing happened for two days, then this morning I couldn’t frown.",
            14: "The lines are gone, but my brows sit lower and I look tired. It will wear off. Next time I’ll ask for a smaller dose.",
        },
    },
    {
        treatmentSlug: "lip-filler",
        title: "Don’t judge your lips on day one",
        artwork: "treatment-lips",
        isUnverified: true,
        entries: {
            1: "I woke up with a duck’s beak and cancelled my plans.",
            10: "Half of that volume was swelling. There is one small lump that I can feel but not see, which I’ll have checked on Friday.",
        },
        comments: [["Did the lump go away?"]],
    },
    {
        treatmentSlug: "liposuction",
        title: "腰腹吸脂，塑身衣才是最难熬的",
        artwork: "treatment-body-contour",
        entries: {
            1: "渗液很多，护理垫一定要多备。下床时头晕，需要人扶。",
            7: "大片淤青，皮肤发麻。塑身衣二十四小时穿着，睡不好。",
            40: "腰围小了五厘米，体重几乎没变。左侧有一点不平整，还在观察。吸脂不是减肥。",
        },
    },
    {
        treatmentSlug: "hair-transplant",
        title: "The shedding phase is a test of faith",
        artwork: "treatment-hair",
        isUnverified: true,
        entries: {
            1: "2,200 grafts along the hairline. Seven hours in the chair was harder than the needles.",
            45: "Nearly all of the transplanted hair has fallen out. I knew it would, and it is still alarming. Growth should start in month four.",
        },
    },
    {
        treatmentSlug: "laser-hair-removal",
        title: "第四次脱毛，基本不长了",
        isUnverified: true,
        entries: { 120: "每隔六周去一次，每次十分钟。腋下效果最明显，小腿还剩一些细毛，估计要做满六次。" },
    },
    {
        treatmentSlug: "fat-freezing",
        title: "Twelve weeks later, the same jeans",
        artwork: "treatment-body-contour",
        isUnverified: true,
        entries: {
            84: "I was numb for three weeks and measured myself every Sunday. The difference is under a centimetre. It works for some people, but it did not for me.",
        },
    },
    {
        treatmentSlug: "chin-augmentation",
        title: "面诊前我问了这六个问题",
        artwork: "article-safety-checklist",
        isUnverified: true,
        entries: {
            0: "谁主刀，做过多少例，假体是什么品牌，总价包含什么，最坏的情况是什么，出了问题找谁。有一家答不上来，直接排除了。",
        },
        comments: [["太实用了，已截图。"]],
    },
    {
        treatmentSlug: "skin-booster",
        title: "内部渠道价，私信我",
        isUnverified: true,
        reviewState: "pending",
        artwork: "treatment-injectable",
        entries: { 1: "工作室上门注射，比机构便宜一半，名额有限，想要的姐妹私信我拿内部价。" },
    },
];
