/** A Monday, 10:00 in Beijing. */
export const TEST_START_TIME = new Date("2027-03-01T10:00:00+08:00");

export function createTestClock() {
    let currentTime = TEST_START_TIME.getTime();
    return {
        now: () => new Date(currentTime),
        advance(milliseconds: number) {
            currentTime += milliseconds;
        },
    };
}
