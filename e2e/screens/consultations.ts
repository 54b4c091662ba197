import { getArtworkPath, type Account } from "../support/api";
import { pickFromLibrary } from "../support/photoLibrary";
import { createNewProviderCase } from "../support/providerCases";
import type { ScreenCase } from "../support/screens";

const LONG_PRESS_MS = 800;

async function getChatPath(account: Account, listPath: string) {
    const conversations = await account.get(listPath);
    return `/chat?conversationId=${conversations.items[0].id}`;
}

const patientChatPath: ScreenCase["path"] = ({ account }) => getChatPath(account, "/conversations");
const doctorChatPath: ScreenCase["path"] = ({ account }) => getChatPath(account, "/doctor/conversations");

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
            await pickFromLibrary(
                page.getByRole("button", { name: text("library", "相册") }),
                getArtworkPath("diary-eye-b-before.webp"),
            );
            await page.getByRole("button", { name: text("Send", "发送"), exact: true }).click();
            await page.getByText(text("Not sent", "发送失败")).waitFor();
        },
    },
    {
        name: "chat-message-options",
        login: "consumer",
        path: patientChatPath,
        prepare: (page) => page.getByRole("button", { name: /: / }).first().click({ delay: LONG_PRESS_MS }),
    },
    {
        name: "chat-blocked",
        login: "new",
        async path({ api, account }) {
            const [{ id: doctorId }] = (await api.get("/doctors?cityCode=110000")).items;
            const request = await account.post("/design-requests", {
                doctorId,
                cityCode: "110000",
                areas: ["eye"],
                goals: "想要自然一点的双眼皮。",
                budget: 1_000_000,
            });
            await account.put(`/me/blocks/${request.doctor.userId}`);
            return `/chat?conversationId=${request.conversationId}`;
        },
    },
    { name: "chat-signed-out", skipsStates: true, path: "/chat" },
    { name: "chat-patients-only", skipsStates: true, login: "clinic", path: "/chat" },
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
    createNewProviderCase("doctor-inbox-empty", "doctor", "/doctor/inbox"),
    createNewProviderCase("doctor-schedule-empty", "doctor", "/doctor/schedule"),
    { name: "doctor-schedule", login: "doctor", path: "/doctor/schedule" },
];
