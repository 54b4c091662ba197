import { getArtworkPath, type Account } from "../support/api";
import type { ScreenCase } from "../support/screens";

async function getChatPath(account: Account, listPath: string, index: number) {
    const conversations = await account.get(listPath);
    return `/chat?conversationId=${conversations.items[index].id}`;
}

const patientChatPath: ScreenCase["path"] = ({ account }) => getChatPath(account, "/conversations", 0);
const doctorChatPath: ScreenCase["path"] = ({ account }) => getChatPath(account, "/doctor/conversations", 0);

export const consultationScreens: ScreenCase[] = [
    { name: "messages", isMain: true, login: "consumer", path: "/messages" },
    { name: "messages-empty", login: "new", path: "/messages" },
    { name: "messages-signed-out", skipsStates: true, path: "/messages" },
    { name: "chat", isMain: true, login: "consumer", path: patientChatPath },
    {
        name: "chat-empty",
        login: "new",
        path: async ({ api }) => `/chat?doctorId=${(await api.get("/doctors")).items[0].id}`,
    },
    {
        name: "chat-options",
        login: "consumer",
        path: patientChatPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Conversation options", "会话选项") }).click(),
    },
    {
        name: "chat-failed",
        login: "secondConsumer",
        path: patientChatPath,
        async prepare(page, text) {
            await page.route("**/media", (route) => route.abort());
            await page.getByRole("button", { name: text("Add a photo", "添加照片") }).click();
            const fileChooser = page.waitForEvent("filechooser");
            await page.getByRole("button", { name: text("library", "相册") }).click();
            await (await fileChooser).setFiles(getArtworkPath("diary-eye-b-before.webp"));
            await page.getByRole("button", { name: text("Send", "发送"), exact: true }).click();
            await page.getByText(text("Not sent", "发送失败")).waitFor();
        },
    },
    { name: "chat-doctor", skipsStates: true, login: "doctor", path: doctorChatPath },
    {
        name: "chat-treatment-picker",
        login: "doctor",
        path: doctorChatPath,
        prepare: (page, text) =>
            page.getByRole("button", { name: text("Share a treatment guide", "发送项目科普") }).click(),
    },
    { name: "design-request-form", isMain: true, login: "consumer", path: "/design/requests/new" },
    { name: "design-requests", login: "consumer", path: "/design/requests" },
    { name: "design-requests-empty", login: "new", path: "/design/requests" },
    { name: "doctor-inbox", login: "doctor", path: "/doctor/inbox" },
    {
        name: "doctor-inbox-requests",
        login: "doctor",
        path: "/doctor/inbox",
        prepare: (page, text) => page.getByRole("tab", { name: text("Design requests", "设计需求") }).click(),
    },
    { name: "doctor-schedule", login: "doctor", path: "/doctor/schedule" },
];
