// The child process that unpacks and parses the file named by its argument. `ImportReader` drives it.
import { listItems } from './reading/listItems';
import type { FileRefusedError } from './reading/refusals';
import type { ImportItem, OpenResponse } from './reading/types';

function sendResponse(response: OpenResponse | ImportItem | undefined): void {
  process.send?.(response);
}

process.on('disconnect', () => process.exit());

try {
  const readers = await listItems(process.argv[2] ?? '');
  process.on('message', async (index: number) => sendResponse(await readers[index]?.()));
  sendResponse({ itemCount: readers.length });
} catch (error) {
  sendResponse({ refusalCode: (error as FileRefusedError).code });
}
