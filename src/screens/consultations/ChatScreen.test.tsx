import { focusManager } from "@tanstack/react-query";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import type { Conversation, Message, MessageInput } from "@/types/consultations";
import { buildConversation, buildMessage, PATIENT } from "../../../test/fixtures/consultations";
import { fakeSocket } from "../../../test/support/fakeSocket";
import { mockApi, renderApp, setOnline } from "../../../test/support/renderApp";

const CHAT_PATH = "chat?conversationId=conversation-1";
const CONVERSATION_URL = "/conversations/conversation-1";

/** Serves `storedMessages`, oldest first, in pages of `pageSize`. A test may append to the array. */
function mockConversation(
    storedMessages: Message[],
    { pageSize = 40, ...overrides }: Partial<Conversation> & { pageSize?: number } = {},
) {
    mockApi.onGet(CONVERSATION_URL).reply(200, buildConversation(overrides));
    mockApi.onPut(`${CONVERSATION_URL}/read-mark`).reply(204);
    mockApi.onGet(`${CONVERSATION_URL}/messages`).reply(({ params: { order, since = "", cursor = 0 } }) => {
        const matches = storedMessages.filter(({ sentAt }) => sentAt > since);
        if (order === "newest_first") matches.reverse();
        const endIndex = Number(cursor) + pageSize;
        return [
            200,
            {
                items: matches.slice(Number(cursor), endIndex),
                nextCursor: endIndex < matches.length ? String(endIndex) : null,
            },
        ];
    });
}

async function openChat(storedMessages = [buildMessage(1)], options: Parameters<typeof mockConversation>[1] = {}) {
    mockConversation(storedMessages, options);
    const rendered = await renderApp({ path: CHAT_PATH, user: PATIENT });
    await screen.findByText(storedMessages.at(-1)?.text ?? "");
    return rendered;
}

async function sendText(text: string) {
    await userEvent.paste(screen.getByLabelText("Message"), text);
    await userEvent.press(screen.getByRole("button", { name: "Send" }));
}

const toStoredMessage = ({ text, clientMessageId }: MessageInput) =>
    buildMessage(9, { senderId: PATIENT.id, text, clientMessageId });

const receiveEvent = (eventName: string, payload?: unknown) => act(async () => fakeSocket.receive(eventName, payload));

/** The list is inverted, so the tree holds the newest message first. */
const getMessageTexts = () =>
    screen
        .getAllByText(/^Message \d$/)
        .map(({ props }) => props.children)
        .reverse();

beforeEach(() => {
    fakeSocket.emitWithAck.mockReset().mockImplementation(async (_eventName, input) => toStoredMessage(input));
});

afterEach(() => act(async () => focusManager.setFocused(undefined)));

describe("reading", () => {
    it("opens the conversation with a doctor under the risk note", async () => {
        mockApi.onPost("/conversations", { doctorId: "doctor-1" }).reply(200, buildConversation());
        mockConversation([]);

        await renderApp({ path: "chat?doctorId=doctor-1", user: PATIENT });

        expect(await screen.findByText("Ask Dr. Shen Yiran")).toBeOnTheScreen();
        expect(screen.getByText(/not a diagnosis. In an emergency, call 120/)).toBeOnTheScreen();
    });

    it("marks the newest received message as read", async () => {
        await openChat([buildMessage(1), buildMessage(2)]);

        await waitFor(() =>
            expect(mockApi.history.put.at(-1)?.data).toBe(JSON.stringify({ sentAt: buildMessage(2).sentAt })),
        );
    });

    it("loads earlier messages", async () => {
        await openChat(
            [1, 2, 3].map((sequence) => buildMessage(sequence)),
            { pageSize: 2 },
        );

        await userEvent.press(screen.getByRole("button", { name: "Load earlier messages" }));

        await waitFor(() => expect(getMessageTexts()).toEqual(["Message 1", "Message 2", "Message 3"]));
    });

    it("shows three missed messages and a fourth that arrived before the catch-up, once and in order", async () => {
        const storedMessages = [buildMessage(1)];
        await openChat(storedMessages, { pageSize: 2 });
        storedMessages.push(...[2, 3, 4, 5].map((sequence) => buildMessage(sequence)));

        await receiveEvent("message:new", buildMessage(5));
        await receiveEvent("connect");

        await waitFor(() => expect(getMessageTexts()).toEqual(storedMessages.map(({ text }) => text)));
    });

    it("catches up on returning to the foreground", async () => {
        const storedMessages = [buildMessage(1)];
        await openChat(storedMessages);
        await act(async () => focusManager.setFocused(false));
        storedMessages.push(buildMessage(2));

        await act(async () => focusManager.setFocused(true));

        expect(await screen.findByText("Message 2")).toBeOnTheScreen();
    });

    it("fetches a message whose event was lost while the socket stayed connected", async () => {
        const storedMessages = [buildMessage(1)];
        await openChat(storedMessages);
        storedMessages.push(buildMessage(2));

        await act(() => jest.advanceTimersByTimeAsync(20_000));

        expect(await screen.findByText("Message 2")).toBeOnTheScreen();
    });

    it("does not poll in the background", async () => {
        await openChat();
        await act(async () => focusManager.setFocused(false));
        mockApi.resetHistory();

        await act(() => jest.advanceTimersByTimeAsync(20_000));

        expect(mockApi.history.get).toEqual([]);
    });

    it("drops a cached message that the server has deleted", async () => {
        const storedMessages = [buildMessage(1), buildMessage(2)];
        const { adapters, unmount } = await openChat(storedMessages);
        unmount();
        storedMessages.pop();

        await renderApp({ path: CHAT_PATH, adapters });

        await waitFor(() => expect(getMessageTexts()).toEqual(["Message 1"]));
    });

    it("ignores a message of another conversation", async () => {
        await openChat();

        await receiveEvent("message:new", buildMessage(2, { conversationId: "conversation-2" }));
        await receiveEvent("message:new", buildMessage(3));

        await waitFor(() => expect(getMessageTexts()).toEqual(["Message 1", "Message 3"]));
    });

    it("shows that the doctor is typing", async () => {
        await openChat();

        await receiveEvent("conversation:typing", { conversationId: "conversation-1" });

        expect(screen.getByLabelText("Typing")).toBeOnTheScreen();
    });
});

describe("sending", () => {
    it("shows a message as sending until it is acknowledged", async () => {
        await openChat();
        let acknowledge = () => {};
        fakeSocket.emitWithAck.mockImplementation(
            (_eventName, input) => new Promise((resolve) => (acknowledge = () => resolve(toStoredMessage(input)))),
        );

        await sendText("Hello");
        expect(await screen.findByText("Sending…")).toBeOnTheScreen();
        await act(async () => acknowledge());

        expect(await screen.findByText("Sent 09:00")).toBeOnTheScreen();
    });

    it("retries a failed message with the same clientMessageId", async () => {
        await openChat();
        fakeSocket.emitWithAck.mockRejectedValueOnce(new Error("operation has timed out"));
        await sendText("Hello");

        await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

        await screen.findByText("Sent 09:00");
        const [firstCall, secondCall] = fakeSocket.emitWithAck.mock.calls;
        expect(secondCall).toEqual(firstCall);
    });

    it("shows one sent message when only its acknowledgement was lost", async () => {
        await openChat();
        fakeSocket.emitWithAck.mockRejectedValueOnce(new Error("socket has been disconnected"));
        await sendText("Hello");
        await screen.findByText("Not sent");

        await receiveEvent("message:new", toStoredMessage(fakeSocket.emitWithAck.mock.calls[0][1]));

        await waitFor(() => expect(screen.queryByText("Not sent")).toBeNull());
        expect(screen.getAllByText("Hello")).toHaveLength(1);
    });

    it("keeps a failed message and the composer's text through a restart", async () => {
        const { adapters, unmount } = await openChat();
        fakeSocket.emitWithAck.mockRejectedValueOnce(new Error("operation has timed out"));
        await sendText("Hello");
        await screen.findByText("Not sent");
        await userEvent.paste(screen.getByLabelText("Message"), "And another");
        unmount();

        await renderApp({ path: CHAT_PATH, adapters });

        expect(await screen.findByText("Not sent")).toBeOnTheScreen();
        expect(screen.getByLabelText("Message")).toHaveDisplayValue("And another");
    });

    it("is disabled with a notice while offline", async () => {
        await openChat();
        await userEvent.paste(screen.getByLabelText("Message"), "Hello");

        await setOnline(false);

        expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
        expect(screen.getByText("You’re offline")).toBeOnTheScreen();
    });

    it("has no composer when the doctor is no longer listed", async () => {
        await openChat(undefined, { status: "doctor_unavailable" });

        expect(screen.getByText(/This doctor is no longer listed/)).toBeOnTheScreen();
        expect(screen.queryByLabelText("Message")).toBeNull();
    });
});

describe("safety", () => {
    it("blocks the doctor's account", async () => {
        mockApi.onPut("/me/blocks/doctor-user-1").reply(204);
        await openChat();

        await userEvent.press(screen.getByRole("button", { name: "Conversation options" }));
        await userEvent.press(await screen.findByRole("button", { name: "Block" }));

        await waitFor(() => expect(mockApi.history.put.map(({ url }) => url)).toContain("/me/blocks/doctor-user-1"));
    });

    it("reports the message that was long-pressed", async () => {
        mockApi.onPost("/reports").reply(204);
        await openChat([buildMessage(1), buildMessage(2)]);

        await userEvent.longPress(screen.getByRole("button", { name: "Dr. Shen Yiran: Message 1" }));
        await userEvent.press(await screen.findByRole("button", { name: "Report this message" }));
        await userEvent.press((await screen.findAllByRole("radio"))[0]);
        await userEvent.press(screen.getByRole("button", { name: "Send report" }));

        await waitFor(() =>
            expect(JSON.parse(mockApi.history.post[0].data)).toMatchObject({
                targetType: "message",
                targetId: "message-1",
            }),
        );
    });
});
