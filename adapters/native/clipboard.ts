import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardAdapter } from '../clipboard';

export const nativeClipboard: ClipboardAdapter = {
  setText: (text) => Clipboard.setString(text),
  getText: () => Clipboard.getString().catch(() => ''),
};
