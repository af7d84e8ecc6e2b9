import fc from 'fast-check';
import { findBarcodeProblem, normalizeBarcode } from './barcodes';

const SETTINGS = { seed: 1, numRuns: 3000 };
const digits = fc.stringMatching(/^(\d{8}|\d{12,14})$/);
const noise = fc.oneof(
  fc.constantFrom('', '', ' ', '-', '\0', '\ud800', '٣', '🥕'),
  fc.string({ unit: 'binary' }),
);
const text = fc.oneof(
  digits,
  fc.tuple(noise, digits, noise).map((parts) => parts.join('')),
  noise,
);

test('any text has either a 13-digit key or a problem', () => {
  fc.assert(
    fc.property(
      text,
      (input) => /^\d{13}$/.test(normalizeBarcode(input) ?? '') === (findBarcodeProblem(input) === null),
    ),
    SETTINGS,
  );
});

test('a key normalizes to itself', () => {
  const key = digits.map(normalizeBarcode).filter((value) => value !== null);
  fc.assert(
    fc.property(key, (input) => normalizeBarcode(input) === input),
    SETTINGS,
  );
});
