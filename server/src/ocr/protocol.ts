/** `rows` joins all text on one baseline; `columns` follows the reading order of a page. */
export type TextLayout = 'rows' | 'columns';

export interface OcrRequest {
  image: Uint8Array;
  layout: TextLayout;
}
