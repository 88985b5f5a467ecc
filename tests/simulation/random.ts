import { createHash } from "node:crypto";

/** Returns a repeatable sequence of numbers in 0..1 for `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;
  const next = () =>
    createHash("sha256").update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    isChosen: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
