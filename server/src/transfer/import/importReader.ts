import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { createRefusalError } from './refusalErrors';
import type { ImportItem, OpenResponse } from './reading/types';

// The module lies beside this one both in src/ (.ts) and in dist/ (.js).
const PROCESS_URL = new URL(`./importProcess${extname(import.meta.url)}`, import.meta.url);
const MAX_HEAP_MEGABYTES = 768;
const RESPONSE_TIMEOUT_MS = 60_000;

/** Reads one file in a child process, where neither its parsing time nor its memory affects other requests. */
export class ImportReader {
  private readonly child: ChildProcess;
  private readonly exitController = new AbortController();

  constructor(path: string) {
    this.child = fork(PROCESS_URL, [path], {
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
      serialization: 'advanced',
    });
    this.child.on('error', (error) => this.exitController.abort(error));
    this.child.on('exit', () => this.exitController.abort());
  }

  /** Call it first. Throws an `ApiError` if the file as a whole is refused. */
  async readItemCount(): Promise<number> {
    const response = await this.receiveResponse<OpenResponse>().catch((error: unknown) => {
      // A signal ends the process when it exhausts its heap or exceeds the timeout.
      throw this.child.signalCode ? createRefusalError('import_too_large') : error;
    });
    if ('itemCount' in response) return response.itemCount;
    throw createRefusalError(response.refusalCode);
  }

  readItem(index: number): Promise<ImportItem> {
    this.child.send(index);
    return this.receiveResponse();
  }

  close(): void {
    this.child.kill('SIGKILL');
  }

  private async receiveResponse<Response>(): Promise<Response> {
    const timer = setTimeout(() => this.close(), RESPONSE_TIMEOUT_MS);
    try {
      const [response] = await once(this.child, 'message', { signal: this.exitController.signal });
      return response;
    } finally {
      clearTimeout(timer);
    }
  }
}
