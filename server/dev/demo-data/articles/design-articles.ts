import type { DemoArticle } from "./demo-article";

export const DESIGN_ARTICLES: DemoArticle[] = [
    {
        artworkName: "article-facial-proportions",
        title: "三庭五眼是一把尺，不是标准答案",
        titleEn: "Facial proportions are a ruler, not a target",
        summary: "审美正从“模板脸”转向保留个人特征。比例该怎么看？",
        summaryEn: "Design is moving from one ideal face towards keeping what makes yours recognisable.",
        body: `几年前，很多人带着明星照片走进诊室。如今更常听到的一句话是：“还像我自己，只是精神一点。”

## 比例描述了什么

“三庭”把脸从发际线到下巴分成三段，“五眼”用一只眼睛的宽度来量脸宽。它们来自肖像画法，便于沟通，但**很少有人完全符合**，也没有必要符合。

## 为什么自拍会骗人

手机离脸很近时，鼻子显大、脸颊显窄。想看到接近真实的比例：

1. 请别人在 1.5 米外拍摄。
2. 镜头与眼睛同高，表情放松。
3. 用均匀的自然光，关闭美颜。

## 从想保留的地方谈起

面诊前写下两处你喜欢的特征，再写一处想改变的。好的方案会同时回应这三点，并说明不做会怎样。

> 左右轻微不对称是常态。如果对外貌的担忧已经影响睡眠、工作或社交，请先和心理健康专业人员聊一聊。`,
        bodyEn: `A few years ago, many people arrived at a consultation with a celebrity’s photo. The request heard more often now is: “Still me, only better rested.”

## What proportions describe

The classical “three thirds and five eyes” divides the face from hairline to chin, and measures its width in eye lengths. It comes from portrait drawing. It is useful shorthand, but **very few faces match it**, and none needs to.

## Why selfies mislead

At arm’s length, a phone enlarges the nose and narrows the cheeks. For a truer picture:

1. Ask someone to stand 1.5 metres away.
2. Keep the lens at eye level and your face relaxed.
3. Use even daylight, with filters off.

## Start with what you want to keep

Before a consultation, write down two features you like and one you would change. A good plan answers all three, and says what happens if you do nothing.

> Slight asymmetry is normal. If worry about your appearance affects sleep, work or friendships, talk to a mental health professional first.`,
    },
    {
        artworkName: "article-profile-balance",
        title: "看侧脸：鼻、唇、下巴是一个整体",
        titleEn: "In profile, nose, lips and chin work together",
        summary: "你在意的部位，未必是需要调整的部位。",
        summaryEn: "The feature you notice is not always the one that sets the balance.",
        body: `侧脸设计的趋势是先看整体，再看局部。下巴偏后会让鼻子显得突出，牙齿前倾会让下巴显短。

## 医生会看什么

- **额头到鼻根**的过渡是否平缓
- **鼻尖与上唇**之间的角度
- **下巴**相对于嘴唇的位置
- **咬合**：牙齿和颌骨的问题应先看正畸或颌面外科

## 参考线有局限

常见的侧貌参考线多来自欧美人群的测量，并不适合直接套用。模拟图可以帮助沟通，但不是对效果的承诺。

## 注射不等于零风险

鼻部血管与眼部相通。填充剂误入血管虽然少见，却可能造成皮肤坏死甚至失明。请确认医生的资质，以及机构是否备有急救方案。

> 一次只改变一处，等完全消肿再决定下一步。鼻部手术的最终形态可能需要一年才稳定。`,
        bodyEn: `Profile design now starts with the whole outline. A chin that sits back makes the nose look prominent, and forward teeth make the chin look short.

## What a doctor looks at

- The transition from **forehead to bridge**
- The angle between **nose tip and upper lip**
- The position of the **chin** relative to the lips
- Your **bite**: teeth and jaws are a question for an orthodontist or maxillofacial surgeon first

## Reference lines have limits

Many profile guides were measured on European and American faces and do not transfer directly. A simulation helps you explain what you mean. It is not a promise.

## Injections are not risk-free

The blood vessels of the nose connect to those of the eye. Filler in a vessel is rare, but can cause skin loss or blindness. Check the doctor’s qualification, and ask about the clinic’s emergency plan.

> Change one thing at a time, and let the swelling go before deciding on the next. A nose can take a year to settle after surgery.`,
    },
    {
        artworkName: "diary-eye-a-day-30",
        title: "窄一点的双眼皮，为什么更受欢迎",
        titleEn: "Why lower eyelid creases are in favour",
        summary: "宽度由眼部条件决定，而不是由照片决定。",
        summaryEn: "Your anatomy sets the height of a crease. A reference photo cannot.",
        body: `宽而深的重睑正在让位给更低、更柔和的折痕。原因很实际：它在素颜时更自然，而且由窄改宽通常比由宽改窄容易。

## 埋线还是切开

**埋线法**恢复较快，适合眼皮薄、皮肤不松弛的人，但折痕可能随时间变浅。

**切开法**可以处理多余的皮肤和脂肪，效果更持久，但会留下切口痕迹，恢复期也更长。

## 面诊时要主动说明

- 是否有干眼，或长期佩戴隐形眼镜
- 是否习惯抬眉睁眼，这可能提示上睑下垂
- 甲状腺疾病、瘢痕体质和正在服用的药物

## 给恢复留出时间

最初几周折痕会显得偏宽，两侧消肿速度也常常不同。一般要三到六个月才适合评价效果。

> 术后如出现剧烈眼痛、迅速加重的肿胀或视力变化，请立即就医。`,
        bodyEn: `High, deep creases are giving way to lower, softer ones. The reasons are practical: they look natural without make-up, and raising a crease later is usually easier than lowering one.

## Sutures or an incision

The **suture method** heals faster and suits thin lids without loose skin, but the crease can fade.

The **incisional method** can deal with extra skin and fat and lasts longer. It leaves a scar and needs more recovery time.

## Tell the doctor about

- Dry eyes, or years of contact lenses
- A habit of lifting your brows to open your eyes, which can point to a drooping lid
- Thyroid disease, raised scars and any medicine you take

## Allow time to heal

A new crease looks too high for the first weeks, and the two sides often settle at different speeds. It usually takes three to six months before the result can be judged.

> Severe eye pain, fast-growing swelling or any change in vision after surgery is an emergency.`,
    },
];
