import { extname } from 'node:path';
import { ProcessQueue, type ProcessQueueOptions } from './processQueue';
import type { OcrRequest } from './protocol';
import type { ReceiptReader } from './receiptReader';

// The module lies beside this one both in src/ (.ts) and in dist/ (.js).
const PROCESS_URL = new URL(`./ocrProcess${extname(import.meta.url)}`, import.meta.url);

/** Runs the engine in a child process. */
export class OcrReader implements ReceiptReader {
  private readonly queue: ProcessQueue<OcrRequest, string[]>;

  constructor(options: ProcessQueueOptions = {}) {
    const env = { ...process.env, ORT_DISABLE_TELEMETRY: '1' };
    this.queue = new ProcessQueue(PROCESS_URL, { ...options, env });
  }

  read(image: Buffer): Promise<string[]> {
    return this.queue.enqueueRequest({ image, layout: 'rows' });
  }

  readPage(image: Buffer): Promise<string[]> {
    return this.queue.enqueueRequest({ image, layout: 'columns' });
  }

  close(): void {
    this.queue.close();
  }
}
