import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

export function pickRandom<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(Math.random() * items.length)];
    if (item === undefined) throw new Error("Expected at least 1 item, received 0");
    return item;
}

export function pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return pickRandom(keys.flatMap((key) => Array<Key>(weights[key]).fill(key)));
}

export function sleepRandomly(minMs: number, maxMs: number): Promise<void> {
    return sleep(randomInt(minMs, maxMs));
}
