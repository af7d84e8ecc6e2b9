import type { ReceiptReader } from '../../src/ocr/receiptReader';

const RECEIPT_LINES = [
  'FERNHILL MARKET',
  'WHOLE MILK 1GAL 3.89 F',
  'XQ ZRBL 2.00 F',
  'DISH SOAP 2.49 T',
  'TOTAL 8.38',
  'VISA ************0000 8.38',
];

/** Returns a reader that answers every image with `lines`. */
export function createFakeReceiptReader(lines = RECEIPT_LINES): ReceiptReader {
  return { read: async () => lines, readPage: async () => lines, close: () => {} };
}
