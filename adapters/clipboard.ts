export interface ClipboardAdapter {
  setText(text: string): void;
  getText(): Promise<string>;
}
