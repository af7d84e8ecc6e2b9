import { fileURLToPath } from 'node:url';

/** Returns the absolute path of `relativePath` under server/, whether this module runs from src/ or dist/. */
export function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
