import { act, screen, userEvent } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";
import { buildPage } from "../../../test/fixtures/accounts";
import {
    buildConversation,
    buildDesignRequest,
    buildMessage,
    DOCTOR_USER,
    PATIENT,
} from "../../../test/fixtures/consultations";
import { buildProviderOrder } from "../../../test/fixtures/providers";
import { fakeSocket } from "../../../test/support/fakeSocket";
import { mockApi, renderApp } from "../../../test/support/renderApp";

describe("Messages", () => {
    it("asks a guest to sign in", async () => {
        await renderApp({ path: "messages" });

        expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    });

    it("updates the preview and unread badge when a message arrives", async () => {
        mockApi.onGet("/conversations").reply(200, buildPage([buildConversation()]));
        await renderApp({ path: "messages", user: PATIENT });
        await screen.findByText("Message 1");
        mockApi
            .onGet("/conversations")
            .reply(200, buildPage([buildConversation({ lastMessage: buildMessage(2), unreadCount: 1 })]));

        await act(async () => fakeSocket.receive("message:new", buildMessage(2)));

        expect(await screen.findByText("Message 2")).toBeOnTheScreen();
        expect(screen.getByLabelText("1 unread")).toBeOnTheScreen();
    });
});

describe("My requests", () => {
    it("closes a request", async () => {
        const closedRequest = buildDesignRequest({ state: "closed" });
        mockApi.onGet("/design-requests").reply(200, buildPage([buildDesignRequest()]));
        mockApi.onPost("/design-requests/request-1/close").reply(() => {
            mockApi.onGet("/design-requests").reply(200, buildPage([closedRequest]));
            return [200, closedRequest];
        });
        await renderApp({ path: "design/requests", user: PATIENT });

        await userEvent.press(await screen.findByRole("button", { name: "Close request" }));

        expect(await screen.findByText("Closed")).toBeOnTheScreen();
    });
});

describe("the doctor's inbox", () => {
    it("shows how long a patient has waited", async () => {
        const unansweredSince = new Date(Date.now() - 3.5 * HOUR_MS).toISOString();
        mockApi.onGet("/doctor/conversations").reply(200, buildPage([buildConversation({ unansweredSince })]));

        await renderApp({ path: "doctor/inbox", user: DOCTOR_USER });

        expect(await screen.findByText("Waiting 3 h")).toBeOnTheScreen();
    });

    it("advances the waiting time while the inbox stays open", async () => {
        const unansweredSince = new Date(Date.now() - 5 * MINUTE_MS).toISOString();
        mockApi.onGet("/doctor/conversations").reply(200, buildPage([buildConversation({ unansweredSince })]));
        await renderApp({ path: "doctor/inbox", user: DOCTOR_USER });
        await screen.findByText("Waiting 5 min");

        await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

        expect(screen.getByText("Waiting 6 min")).toBeOnTheScreen();
    });

    it("shows a design request's budget and shared analysis", async () => {
        mockApi
            .onGet("/doctor/design-requests")
            .reply(200, buildPage([buildDesignRequest({ faceAnalysisId: "analysis-1" })]));
        await renderApp({ path: "doctor/inbox", user: DOCTOR_USER });

        await userEvent.press(await screen.findByRole("tab", { name: "Design requests" }));

        expect(await screen.findByText("Budget ¥10,000")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "View face analysis" })).toBeOnTheScreen();
    });
});

describe("the doctor's schedule", () => {
    it("groups bookings by their day in Beijing", async () => {
        jest.setSystemTime(new Date("2030-03-04T00:00:00Z"));
        const bookings = ["2030-03-04T01:00:00Z", "2030-03-04T15:30:00Z", "2030-03-04T16:30:00Z"].map((bookingAt) =>
            buildProviderOrder({ id: bookingAt, bookingAt }),
        );
        mockApi.onGet("/doctor/bookings").reply(200, buildPage(bookings));

        await renderApp({ path: "doctor/schedule", user: DOCTOR_USER });

        const headings = await screen.findAllByRole("heading", { name: /Mar/ });
        expect(headings.map(({ props }) => props.children)).toEqual(["Today · Mon 4 Mar", "Tomorrow · Tue 5 Mar"]);
    });
});
