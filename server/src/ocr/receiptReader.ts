/** Text recognition. Both methods take the bytes of an image that passed `readImageUpload`. */
export interface ReceiptReader {
  /** Returns the printed rows from top to bottom; a name and its price form one row. */
  read(image: Buffer): Promise<string[]>;
  /** Returns the lines of a page in reading order, one column after the other. */
  readPage(image: Buffer): Promise<string[]>;
  close(): void;
}
