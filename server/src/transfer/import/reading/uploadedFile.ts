import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { openPromise } from 'yauzl';
import { LIMITS } from '../../../../../domain';
import { FileRefusedError } from './refusals';

const ZIP_SIGNATURE = Buffer.from('PK');
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
/** Ten per recipe: its directory, JSON and photos, and the metadata that macOS adds for each. */
const MAX_ZIP_ENTRIES = 10 * LIMITS.ownRecipes;
const METADATA_PATH = /(?:^|\/)(?:__MACOSX\/|\._)/;

export interface Entry {
  path: string;
  byteCount: number;
  read(): Promise<Buffer>;
}

/** The files in a zip, or a single file as the only entry. */
export interface UploadedFile {
  isZip: boolean;
  entries: Entry[];
}

function startsWith(bytes: Buffer, signature: Buffer): boolean {
  return bytes.subarray(0, signature.length).equals(signature);
}

/** Reads only the zip's directory. Reading an entry fails as soon as it exceeds the size declared there. */
async function listZipEntries(path: string): Promise<Entry[]> {
  const zip = await openPromise(path, { autoClose: false });
  if (zip.entryCount > MAX_ZIP_ENTRIES) throw new FileRefusedError('import_too_large');

  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    if (METADATA_PATH.test(entry.fileName)) continue;
    const read = async () => buffer(await zip.openReadStreamPromise(entry));
    entries.push({ path: entry.fileName, byteCount: entry.uncompressedSize, read });
  }
  return entries;
}

/** A zip stays open until the reader process exits. */
export async function openUploadedFile(path: string): Promise<UploadedFile> {
  const firstBytes = await buffer(createReadStream(path, { end: ZIP_SIGNATURE.length - 1 }));
  if (startsWith(firstBytes, ZIP_SIGNATURE)) return { isZip: true, entries: await listZipEntries(path) };
  const bytes = await readFile(path);
  return { isZip: false, entries: [{ path: '', byteCount: bytes.length, read: async () => bytes }] };
}

/** Returns a function that reads an entry and unpacks it if it is a gzip. All entries share the size limit. */
export function createEntryUnpacker(entries: Entry[]): (entry: Entry) => Promise<Buffer> {
  let remainingBytes = entries.reduce((rest, { byteCount }) => rest - byteCount, LIMITS.importUnpackedBytes);
  if (remainingBytes < 0) throw new FileRefusedError('import_too_large');

  return async (entry) => {
    const bytes = await entry.read();
    if (!startsWith(bytes, GZIP_SIGNATURE)) return bytes;
    try {
      const unpacked = gunzipSync(bytes, { maxOutputLength: remainingBytes + bytes.length });
      remainingBytes -= unpacked.length - bytes.length;
      return unpacked;
    } catch (error) {
      throw (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE'
        ? new FileRefusedError('import_too_large')
        : error;
    }
  };
}
