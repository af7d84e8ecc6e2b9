const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
}
