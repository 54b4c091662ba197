export interface Check {
    name: string;
    expected: number;
    actual: number;
}

export function expectZero(name: string, actual: number): Check {
    return { name, expected: 0, actual };
}
