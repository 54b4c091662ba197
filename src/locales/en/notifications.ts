export const notifications = {
    title: "Notifications",
    markAllRead: "Mark all as read",
    unread: "Unread",
    emptyTitle: "Nothing new",
    emptyText: "News about your bookings, refunds, claims and diaries will appear here.",
};
