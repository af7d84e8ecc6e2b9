// Scores parseIngredientLine on a JSON Lines file of { text, name, quantity, unit }.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseIngredientLine, type ParsedIngredient } from '../domain';

type LabelledLine = Omit<ParsedIngredient, 'note'> & { text: string };

const USAGE = 'Usage: npx tsx scripts/evaluateIngredientParser.ts <file.jsonl> [--show-errors]';
const QUANTITY_TOLERANCE = 0.01;
const FIELDS = ['quantity', 'unit', 'name'] as const;

function scoreLine(expected: LabelledLine): Record<(typeof FIELDS)[number], boolean> {
  const actual = parseIngredientLine(expected.text);
  return {
    quantity:
      actual.quantity === null || expected.quantity === null
        ? actual.quantity === expected.quantity
        : Math.abs(actual.quantity - expected.quantity) <= QUANTITY_TOLERANCE,
    unit: actual.unit === expected.unit,
    name: actual.name.toLowerCase() === expected.name.toLowerCase(),
  };
}

function summarizeLines(lines: LabelledLine[]) {
  const scores = lines.map(scoreLine);
  const percentages = FIELDS.map((field) => [
    field,
    `${((100 * scores.filter((score) => score[field]).length) / lines.length).toFixed(1)}%`,
  ]);
  return { lines: lines.length, ...Object.fromEntries(percentages) };
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { 'show-errors': { type: 'boolean' } },
});
const [filePath] = positionals;
if (filePath === undefined) {
  console.error(USAGE);
  process.exit(1);
}

const lines: LabelledLine[] = readFileSync(filePath, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const tuningLines = lines.filter((_, index) => index % 2 === 0);
const heldOutLines = lines.filter((_, index) => index % 2 === 1);

// Errors are shown for the tuning half only, so that the other half stays unseen.
if (values['show-errors']) {
  for (const line of tuningLines.filter((candidate) => Object.values(scoreLine(candidate)).includes(false))) {
    console.log(JSON.stringify({ expected: line, actual: parseIngredientLine(line.text) }));
  }
}
console.table({
  tuning: summarizeLines(tuningLines),
  heldOut: summarizeLines(heldOutLines),
  all: summarizeLines(lines),
});
