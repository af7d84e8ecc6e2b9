import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';
import { LIMITS } from '../../../../domain';
import { ApiError } from '../../http/errors';
import { createRefusalError } from './refusalErrors';

const FILE_FIELD = 'file';
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export const UploadSchema = Type.Object({ [FILE_FIELD]: Type.String({ format: 'binary' }) });

function createInvalidBodyError(): ApiError {
  return new ApiError(
    400,
    'invalid_request',
    `The body must be multipart with a complete file in "${FILE_FIELD}".`,
  );
}

/** Streams the multipart field `file` to `path`, or refuses the request. */
export async function receiveUpload(request: FastifyRequest, path: string): Promise<void> {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > LIMITS.importUnpackedBytes + MULTIPART_OVERHEAD_BYTES)
    throw createRefusalError('import_too_large');

  const part = await request
    .file({ limits: { fileSize: LIMITS.importUnpackedBytes } })
    .catch(() => undefined);
  if (part?.fieldname !== FILE_FIELD) throw createInvalidBodyError();

  await pipeline(part.file, createWriteStream(path, { mode: 0o600 })).catch(
    (error: NodeJS.ErrnoException) => {
      // Only an error of the file system names a system call. Any other is a body that ended early.
      throw error.syscall ? error : createInvalidBodyError();
    },
  );
  if (part.file.truncated) throw createRefusalError('import_too_large');
}
