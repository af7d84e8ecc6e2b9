import type { LocalFile } from './files';

/** Opens the system's share sheet. Both methods also resolve if the user cancels. */
export interface ShareAdapter {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}
