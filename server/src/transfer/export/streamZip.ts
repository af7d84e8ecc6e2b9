import { Readable, type PassThrough } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ArchiveFile {
  path: string;
  bytes: Buffer;
}

/** Resolves when the zip starts to write the file, which is after the client has read the previous one. */
function addFile(zip: ZipFile, { path, bytes }: ArchiveFile): Promise<void> {
  return new Promise((resolve) => {
    zip.addReadStreamLazy(path, { compressionLevel: path.endsWith('.jpg') ? 1 : 6 }, (provideStream) => {
      provideStream(null, Readable.from(bytes));
      resolve();
    });
  });
}

async function addFiles(zip: ZipFile, files: AsyncIterable<ArchiveFile>): Promise<void> {
  for await (const file of files) await addFile(zip, file);
  zip.end();
}

/** Returns a zip of `files` that reads them only as fast as it is consumed. A failure destroys the stream. */
export function streamZip(files: AsyncIterable<ArchiveFile>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const abort = (error: Error) => output.destroy(error);
  zip.on('error', abort);
  addFiles(zip, files).catch(abort);
  return output;
}
