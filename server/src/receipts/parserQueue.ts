import { extname } from 'node:path';
import { ProcessQueue } from '../ocr/processQueue';
import type { ReceiptItem } from './schemas';

// The module lies beside this one both in src/ (.ts) and in dist/ (.js).
const PROCESS_URL = new URL(`./parserProcess${extname(import.meta.url)}`, import.meta.url);

/** The arguments of `parseReceipt`. */
export interface ParserRequest {
  recognizedLines: string[];
  correctedNames?: Map<string, string>;
}

/** Naming the lines of a garbled photo can take seconds, so the parser runs in a child process too. */
export function createParserQueue(): ProcessQueue<ParserRequest, ReceiptItem[]> {
  // The reader's queue already bounds the pending scans.
  return new ProcessQueue(PROCESS_URL, { maxPendingScans: Infinity });
}
