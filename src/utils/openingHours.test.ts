import { getOpeningStatus, groupWeekdays } from "./openingHours";

const weekdayHours = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opensAt: "09:00", closesAt: "18:00" }));

it.each([
    ["Monday 08:59", "2027-03-01T00:59:00Z", { state: "opensLater", time: "09:00" }],
    ["Monday 09:00", "2027-03-01T01:00:00Z", { state: "open", time: "18:00" }],
    ["Monday 18:00", "2027-03-01T10:00:00Z", { state: "closed" }],
    ["Sunday 12:00", "2027-02-28T04:00:00Z", { state: "closed" }],
    ["Monday 01:00", "2027-02-28T17:00:00Z", { state: "opensLater", time: "09:00" }],
])("gives the opening status on %s in Beijing", (_localTime, instant, expected) => {
    expect(getOpeningStatus(weekdayHours, instant)).toEqual(expected);
});

it("groups consecutive weekdays with the same hours", () => {
    expect(groupWeekdays(weekdayHours)).toEqual([
        { firstWeekday: 1, lastWeekday: 5, hours: "09:00–18:00" },
        { firstWeekday: 6, lastWeekday: 0, hours: undefined },
    ]);
});
