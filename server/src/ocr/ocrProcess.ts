// The entry point of the child process. An error ends the process, which fails the current scan.
import { removeBackgroundText } from './backgroundText';
import { loadEngine } from './engine';
import type { OcrRequest } from './protocol';
import { sortIntoReadingOrder } from './readingOrder';
import { groupIntoRows } from './rows';

const engine = loadEngine();

process.on('message', async ({ image, layout }: OcrRequest) => {
  const recognizeText = await engine;
  const boxes = await recognizeText(image);
  const lines = layout === 'rows' ? groupIntoRows(removeBackgroundText(boxes)) : sortIntoReadingOrder(boxes);
  process.send?.(lines);
});
