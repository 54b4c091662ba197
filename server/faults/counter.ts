export interface Counter {
    increment(name: string): void;
    getCounts(): Record<string, number>;
}

export function createCounter(): Counter {
    const counts = new Map<string, number>();
    return {
        increment: (name) => void counts.set(name, (counts.get(name) ?? 0) + 1),
        getCounts: () => Object.fromEntries([...counts].sort()),
    };
}
