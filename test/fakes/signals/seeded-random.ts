export type SeededRandom = {
  /** Uniform in [min, max). */
  nextNumber: (min: number, max: number) => number;
  /** Uniform in [min, max], both included. */
  nextInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
};

/** Mulberry32: the same seed gives the same sequence on every JavaScript engine. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed | 0;

  function nextNumber(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return min + (((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  function nextInteger(min: number, max: number): number {
    return Math.floor(nextNumber(min, max + 1));
  }

  return { nextNumber, nextInteger, pickItem: (items) => items[nextInteger(0, items.length - 1)] };
}
