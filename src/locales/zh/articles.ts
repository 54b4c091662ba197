import type { articles as english } from "../en/articles";

export const articles: typeof english = {
    channel: {
        title: "美学设计",
        heroTitle: "适合你的方案",
        heroText: "说出你的目标和预算，\n认证医生在线免费解答。",
        trends: "趋势与科普",
        emptyTitle: "暂无文章",
        emptyText: "你仍然可以请医生为你定制方案。",
        articleByline: "明颜编辑部",
        articleDisclaimer: "本文仅为科普信息，不构成医疗建议。",
    },
    editor: {
        title: "文章",
        add: "新建文章",
        edit: "编辑文章",
        published: "已发布",
        draft: "草稿",
        publish: "发布",
        publishDetail: "在美学设计频道向所有人展示",
        emptyTitle: "暂无文章",
        emptyText: "为美学设计频道写下第一篇文章。",
        languages: { zh: "中文", en: "英文（选填）" },
        invalidVersion: { zh: "请完善中文内容。", en: "请检查英文内容。" },
        cover: "封面图",
        titleLabel: "标题",
        summary: "摘要",
        body: "正文",
        bodyHint: "Markdown：## 标题、**加粗**、- 列表、> 提示。不可包含链接、图片或 HTML。",
        preview: "预览",
        saved: "文章已保存",
    },
};
