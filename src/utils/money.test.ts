import { formatYuan, parseYuan } from "./money";

it.each([
    [680_000, "¥6,800"],
    [680_050, "¥6,800.50"],
    [0, "¥0"],
    [-123_456_700, "−¥1,234,567"],
])("formats %i fen as %s", (fen, expected) => {
    expect(formatYuan(fen)).toBe(expected);
});

it.each([
    ["6,800", 680_000],
    ["¥6800.5", 680_050],
    ["￥６，８００", 680_000],
    [" 6800 元", 680_000],
    ["19.99", 1999],
])("parses %j as %i fen", (input, expected) => {
    expect(parseYuan(input)).toBe(expected);
});

it.each(["", "68,00", "6800.505", "-5", "1e3", "six"])("rejects the amount %j", (input) => {
    expect(parseYuan(input)).toBeUndefined();
});
