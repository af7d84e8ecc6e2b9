/** Returns the same element of `choices` for the same `seed` on every device. */
export function pickBySeed<Choices extends readonly [unknown, ...unknown[]]>(
  choices: Choices,
  seed: string,
): Choices[number] {
  let hash = 0;
  for (let index = 0; index < seed.length; index++) hash = (hash * 31 + seed.charCodeAt(index)) % 1_000_003;
  return choices[hash % choices.length];
}
