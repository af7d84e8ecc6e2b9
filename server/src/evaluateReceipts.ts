// Prints the accuracy and speed of receipt reading for a directory of <name>.jpg and <name>.json pairs.
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join, parse, resolve } from 'node:path';
import { OcrReader } from './ocr/ocrReader';
import { scoreReceipt, type Label, type ReceiptScore } from './receipts/evaluation/scoreReceipt';
import { parseReceipt } from './receipts/parser/parseReceipt';
import { runProgram, StartupError } from './startup';

const IMAGE_FILE = /\.(?:jpe?g|png|webp)$/i;

function formatScores(scores: readonly ReceiptScore[]): Record<string, string> {
  const formatShare = (partKey: keyof ReceiptScore, totalKey: keyof ReceiptScore) => {
    const part = scores.reduce((sum, score) => sum + score[partKey], 0);
    const total = scores.reduce((sum, score) => sum + score[totalKey], 0);
    return total === 0 ? '0/0' : `${part}/${total} (${((100 * part) / total).toFixed(1)}%)`;
  };
  return {
    'product lines found': formatShare('foundLineCount', 'productLineCount'),
    'returned lines that are products': formatShare('returnedProductCount', 'returnedLineCount'),
    'foods correctly named': formatShare('namedFoodCount', 'foodCount'),
  };
}

function getMedian(values: readonly number[]): number {
  const sorted = values.toSorted((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

await runProgram(async () => {
  const [directoryArgument] = process.argv.slice(2);
  if (!directoryArgument)
    throw new StartupError('Expected one argument: a directory of labelled receipts. See docs/receipts.md.');
  const directory = resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  const getLabelPath = (fileName: string) => join(directory, `${parse(fileName).name}.json`);
  const fileNames = (existsSync(directory) ? await readdir(directory) : []).filter(
    (fileName) => IMAGE_FILE.test(fileName) && existsSync(getLabelPath(fileName)),
  );
  if (fileNames.length === 0) throw new StartupError(`${directory} has no image with a .json label file.`);

  const reader = new OcrReader();
  const results = [];
  try {
    for (const fileName of fileNames) {
      const { items: labels }: { items: Label[] } = JSON.parse(
        await readFile(getLabelPath(fileName), 'utf8'),
      );
      const image = await readFile(join(directory, fileName));
      const startTime = performance.now();
      const items = parseReceipt(await reader.read(image));
      const seconds = (performance.now() - startTime) / 1000;
      results.push({ fileName, seconds, score: scoreReceipt(labels, items) });
    }
  } finally {
    reader.close();
  }

  const rows = results.map(({ fileName, seconds, score }) => [
    fileName,
    { ...formatScores([score]), seconds: seconds.toFixed(1) },
  ]);
  const medianSeconds = getMedian(results.map(({ seconds }) => seconds));
  const summary = {
    ...formatScores(results.map(({ score }) => score)),
    seconds: `median ${medianSeconds.toFixed(1)}`,
  };
  console.table(Object.fromEntries([...rows, ['all', summary]]));
});
