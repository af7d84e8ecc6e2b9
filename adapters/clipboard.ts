export interface ClipboardAdapter {
  setText(text: string): void;
  /** Resolves to an empty string if the clipboard has no text or cannot be read. */
  getText(): Promise<string>;
}
