import Share from 'react-native-share';
import type { ShareAdapter } from '../share';

export const nativeShare: ShareAdapter = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile(file) {
    await Share.open({ url: file.uri, type: file.mimeType, filename: file.name, failOnCancel: false });
  },
};
