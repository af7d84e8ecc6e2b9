import type { ShareAdapter } from '../../adapters/share';
import { showSystemNotice } from './showSystemNotice';

export const fakeShare: ShareAdapter = {
  async shareText(text) {
    showSystemNotice({ title: 'Share sheet', body: text });
  },
  async shareFile(file) {
    showSystemNotice({ title: 'Share sheet', body: `${file.name} is in your downloads.` });
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  },
};
