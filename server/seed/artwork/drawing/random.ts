import { createHash } from 'node:crypto';

export interface Random {
  /** Returns a number in [minimum, maximum). */
  between(minimum: number, maximum: number): number;
  /** Returns a number in [-amplitude, amplitude). */
  jitter(amplitude: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** Creates a linear congruential generator. Equal `seed` values produce equal sequences. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  const between = (minimum: number, maximum: number) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
  return {
    between,
    jitter: (amplitude) => between(-amplitude, amplitude),
    pick: (items) => items[Math.floor(between(0, items.length))]!,
  };
}
