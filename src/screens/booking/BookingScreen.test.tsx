import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { buildUser } from "../../../test/fixtures/accounts";
import { buildOrder } from "../../../test/fixtures/orders";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const FREE_TIME = "2099-01-17T06:30:00.000Z";
const TAKEN_TIME = "2099-01-17T01:00:00.000Z";

const days = [
    { date: "2099-01-16", slots: [] },
    {
        date: "2099-01-17",
        slots: [
            { startsAt: TAKEN_TIME, isFree: false },
            { startsAt: FREE_TIME, isFree: true },
        ],
    },
];

async function openPicker() {
    mockApi.onGet("/orders/order-1").reply(200, buildOrder());
    mockApi.onGet("/orders/order-1/booking-slots").reply(200, { days });
    await renderApp({ path: "orders/order-1", user: buildUser() });
    await userEvent.press(await screen.findByRole("button", { name: "Book a time" }));
    await screen.findByText("Afternoon");
}

async function enterOtherTime(time: string) {
    await userEvent.press(screen.getByRole("button", { name: "Other time" }));
    fireEvent.changeText(screen.getByLabelText("Date and time"), time);
}

it("books the selected time and returns to the order", async () => {
    mockApi
        .onPut("/orders/order-1/booking", { bookingAt: FREE_TIME })
        .reply(200, buildOrder({ state: "booked", bookingAt: FREE_TIME, bookingStatus: "requested" }));
    await openPicker();

    await userEvent.press(screen.getByRole("radio", { name: "14:30" }));
    await userEvent.press(screen.getByRole("button", { name: "Book Sat 17 Jan, 14:30" }));

    expect(await screen.findByText("Waiting for the clinic")).toBeOnTheScreen();
});

it("shows the current appointment when rescheduling", async () => {
    mockApi.onGet("/orders/order-1").reply(200, buildOrder({ state: "booked", bookingAt: FREE_TIME }));
    mockApi.onGet("/orders/order-1/booking-slots").reply(200, { days });

    await renderApp({ path: "orders/order-1/booking", user: buildUser() });

    expect(await screen.findByText("Now booked for Sat 17 Jan, 14:30")).toBeOnTheScreen();
});

it("disables a time that is taken", async () => {
    await openPicker();

    expect(screen.getByRole("radio", { name: "09:00" })).toBeDisabled();
});

it("states the refund deadline of the selected time", async () => {
    await openPicker();

    await userEvent.press(screen.getByRole("radio", { name: "14:30" }));

    expect(screen.getByText("Full refund until Fri 16 Jan, 14:30.")).toBeOnTheScreen();
});

it("accepts another time with a notice", async () => {
    await openPicker();
    await enterOtherTime("2099-01-17T21:00:00+08:00");

    await userEvent.press(screen.getByRole("button", { name: "Use this time" }));

    expect(screen.getByText("Not one of the suggested times.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Book Sat 17 Jan, 21:00" })).toBeEnabled();
});

it("rejects another time in the past", async () => {
    await openPicker();

    await enterOtherTime("2020-01-17T21:00:00+08:00");

    expect(screen.getByRole("button", { name: "Use this time" })).toBeDisabled();
});

it("explains a refusal when the order was refunded on another phone", async () => {
    mockApi.onPut("/orders/order-1/booking").reply(409, { code: "order_state_conflict", message: "Already refunded." });
    await openPicker();
    mockApi.onGet("/orders/order-1").reply(200, buildOrder({ state: "refunded", canChangeBooking: false }));

    await userEvent.press(screen.getByRole("radio", { name: "14:30" }));
    await userEvent.press(screen.getByRole("button", { name: /^Book Sat/ }));

    expect(await screen.findByText("This order’s status is “Refunded”.")).toBeOnTheScreen();
});
