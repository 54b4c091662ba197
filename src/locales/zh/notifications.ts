import type { notifications as english } from "../en/notifications";

export const notifications: typeof english = {
    title: "通知",
    markAllRead: "全部标为已读",
    unread: "未读",
    emptyTitle: "暂无通知",
    emptyText: "预约、售后和日记的动态会显示在这里。",
};
