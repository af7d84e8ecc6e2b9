// The entry point of the parser's child process. An error ends the process, which fails the current scan.
import { parseReceipt } from './parser/parseReceipt';
import type { ParserRequest } from './parserQueue';

process.on('message', ({ recognizedLines, correctedNames }: ParserRequest) => {
  process.send?.(parseReceipt(recognizedLines, correctedNames));
});
