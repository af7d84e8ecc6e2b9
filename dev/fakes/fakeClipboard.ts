import type { ClipboardAdapter } from '../../adapters/clipboard';
import type { FakeDeviceRecord } from './fakeDevice';

/** Uses the browser's clipboard where the page has permission, and the record's copy otherwise. */
export function createFakeClipboard(record: FakeDeviceRecord): ClipboardAdapter {
  return {
    setText(text) {
      record.clipboardText = text;
      navigator.clipboard.writeText(text).catch(console.warn);
    },
    getText: () => navigator.clipboard.readText().catch(() => record.clipboardText),
  };
}
