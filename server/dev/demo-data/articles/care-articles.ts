import type { DemoArticle } from "./demo-article";

export const CARE_ARTICLES: DemoArticle[] = [
    {
        artworkName: "lifestyle-skincare",
        title: "先养肤质，再谈轮廓",
        titleEn: "Skin quality first, contours second",
        summary: "越来越多的方案从肤色和质地开始，而且做得更少。",
        summaryEn: "More plans now begin with tone and texture, and do less.",
        body: `“看起来累”常常来自肤色不均和干燥，而不是轮廓。先改善皮肤，有时就不再需要别的项目。

## 基础只有三步

1. 温和清洁。
2. 适合自己肤质的保湿。
3. 每天防晒，户外注意补涂和遮挡。

## 先诊断，再选仪器

雀斑、晒斑和黄褐斑看起来相似，处理方式却不同。能量过强可能让黄褐斑加重，亚洲人的皮肤也较容易出现炎症后色素沉着。**形状或颜色发生变化的痣，应先看皮肤科。**

## 不要叠加项目

同一天做多个项目，出了问题就很难判断原因。每次只加一项，并在相同光线下拍照记录。

> 怀孕、近期暴晒、有疱疹史或正在使用维 A 酸类药物，请在治疗前告诉医生。`,
        bodyEn: `Looking tired often comes from uneven tone and dryness, and not from the shape of the face. Improve the skin first, and you may want nothing else.

## The base is three steps

1. A gentle cleanser.
2. A moisturiser that suits your skin.
3. Sunscreen every day, with shade and reapplication outdoors.

## A diagnosis comes before a device

Freckles, sun spots and melasma look alike and are treated differently. Too much energy can worsen melasma, and Asian skin darkens easily after inflammation. **A mole that changes shape or colour needs a dermatologist first.**

## Don’t stack treatments

With several procedures on one day, nobody can tell which caused a problem. Add one at a time, and take progress photos in the same light.

> Tell the doctor if you are pregnant, recently tanned, prone to cold sores or using retinoids.`,
    },
    {
        artworkName: "article-safety-checklist",
        title: "决定之前，先问这七个问题",
        titleEn: "Seven questions to ask before you decide",
        summary: "一份可以带进诊室的清单。",
        summaryEn: "A checklist to take into the consulting room.",
        body: `认真的医生欢迎提问。如果对方回避问题或催你当天付款，你完全可以离开。

## 关于人和机构

1. 可以看一下《医疗机构执业许可证》吗？诊疗科目包含这个项目吗？
2. 由哪位医生操作？和面诊的是同一位吗？
3. 如果需要镇静或全麻，由谁负责麻醉？

## 关于方案

4. 使用什么产品？能当面拆封并核对注册信息吗？
5. 最常见和最严重的并发症分别是什么？夜间出现问题找谁？

## 关于费用

6. 总价是否包含麻醉、药品、复诊和拆线？
7. 如果需要修复，由谁来做，费用由谁承担？

## 留好记录

保存知情同意书、病历、产品标签和发票。不要在酒店、住宅或生活美容店接受注射或手术。

> 给自己至少一周的考虑时间。不要为医美项目仓促借贷。`,
        bodyEn: `A careful doctor welcomes questions. If you are brushed off, or pressed to pay today, you can simply leave.

## The people and the clinic

1. May I see the clinic’s practice licence, and does it cover this procedure?
2. Who will treat me? Is it the doctor I am consulting?
3. If I need sedation or a general anaesthetic, who gives it?

## The plan

4. Which product will you use, and can it be opened and checked in front of me?
5. What are the most common and the most serious complications? Who do I call at night?

## The cost

6. Does the total include anaesthesia, medicine, follow-ups and stitch removal?
7. If I need a revision, who does it and who pays?

## Keep the records

Keep your consent form, medical notes, product labels and invoice. Never have an injection or surgery in a hotel, a flat or a beauty salon.

> Give yourself at least a week to think. Don’t rush into a loan for cosmetic treatment.`,
    },
    {
        artworkName: "lifestyle-recovery",
        title: "把恢复期也设计进去",
        titleEn: "Design the recovery, too",
        summary: "“可以上班”和“看不出来”之间，往往隔着好几周。",
        summaryEn: "“Back at work” and “nobody can tell” are often weeks apart.",
        body: `好的方案不只有效果图，还有一张日历。越来越多的人先看真实的恢复日记，再定手术日期。

## 问清三个日期

- **可以正常生活**：什么时候能洗脸、上班、运动
- **可以见人**：淤青和明显肿胀大约何时消退
- **可以评价效果**：手术通常以月计算

## 从重要的日子往前倒推

婚礼、毕业照或面试前，请留出比医生估计更长的时间。第一次尝试的项目，不要安排在重要场合之前。

## 提前准备

安排人陪你回家，备好简单的饭菜，记下机构的夜间电话。告诉医生你在用的所有药物和保健品，**不要自行停药**。吸烟会影响伤口愈合。

> 肿胀期情绪低落很常见。但发热、疼痛加重、皮肤发白或发紫不属于正常恢复，请立即联系医生；呼吸困难或视力变化请拨打 120。`,
        bodyEn: `A good plan comes with a calendar. More people now read real recovery diaries before they choose a date.

## Ask for three dates

- **Back to routine:** when you can wash your face, work and exercise
- **Ready to be seen:** when bruising and obvious swelling should fade
- **Ready to judge:** after surgery, this is counted in months

## Count back from the big day

Before a wedding, graduation or interview, allow longer than the doctor’s estimate. Never try a treatment for the first time just before an event.

## Prepare at home

Arrange for someone to take you home, stock simple meals, and save the clinic’s night number. Tell the doctor about every medicine and supplement, and **don’t stop any on your own**. Smoking slows healing.

> Feeling low while swollen is common. Fever, growing pain, or skin that turns white or purple is not: contact your doctor at once. For trouble breathing or a change in vision, call 120.`,
    },
];
