import { act, screen, waitFor } from "@testing-library/react-native";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { pressButton } from "../../../test/support/controls";
import { fakeSocket } from "../../../test/support/fakeSocket";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const notification = {
    id: "notification-1",
    kind: "booking_confirmed",
    category: "booking",
    title: "Booking confirmed",
    body: "Lanting expects you on 16 Jan.",
    link: { type: "order", id: "order-1" },
    isRead: false,
    createdAt: "2027-01-10T00:00:00.000Z",
};

async function openInbox(notifications: (typeof notification)[]) {
    mockApi.onGet("/notifications").reply(200, buildPage(notifications));
    mockApi.onPost("/notifications/read-marks").reply(204);
    await renderApp({ path: "notifications", user: buildUser() });
}

it("shows a notification that arrives while the inbox is open", async () => {
    await openInbox([]);
    await screen.findByText("Nothing new");
    mockApi.onGet("/notifications").reply(200, buildPage([notification]));

    act(() => fakeSocket.receive("notification:new", { id: notification.id }));

    expect(await screen.findByText("Booking confirmed")).toBeOnTheScreen();
});

it("opens the order that a notification concerns", async () => {
    await openInbox([notification]);

    await pressButton(/Booking confirmed/);

    await waitFor(() => expect(mockApi.history.get.map(({ url }) => url)).toContain("/orders/order-1"));
});

it("marks an opened notification as read", async () => {
    await openInbox([notification]);

    await pressButton(/Booking confirmed/);

    expect(mockApi.history.post.map(({ data }) => JSON.parse(data))).toEqual([{ id: "notification-1" }]);
});
