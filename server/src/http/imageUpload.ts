import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import { Type } from 'typebox';
import { LIMITS } from '../../../domain';
import { ApiError } from './errors';
import { createUploadLimit } from './uploadLimit';

const IMAGE_FIELD = 'image';
const IMAGE_FORMATS = new Set(['jpeg', 'png', 'webp']);

/** Spread into the options of a route that calls `readImageUpload`, with its own `schema` merged in. */
export const IMAGE_UPLOAD_ROUTE = {
  schema: {
    consumes: ['multipart/form-data'],
    body: Type.Object({ [IMAGE_FIELD]: Type.String({ format: 'binary' }) }),
  },
  // Per API process, across these routes: each upload holds its image in memory.
  preHandler: createUploadLimit({ code: 'upload_busy', maxCount: 24, maxCountPerUser: 12 }),
  // The body is a stream: its schema only documents it, and `readImageUpload` validates it.
  validatorCompiler: () => () => true,
};

const createInvalidImageError = (): ApiError =>
  new ApiError(400, 'invalid_image', 'The file is not a complete JPEG, PNG or WebP image.');

async function readImageField(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file?.fieldname === IMAGE_FIELD) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(413, 'image_too_large', `The image exceeds ${LIMITS.imageBytes} bytes.`);
    }
  }
  throw new ApiError(400, 'invalid_request', `The body must be multipart with a file in "${IMAGE_FIELD}".`);
}

export async function assertValidImage(image: Buffer): Promise<void> {
  const rejectImage = (): never => {
    throw createInvalidImageError();
  };
  if (image.length === 0) rejectImage();

  // The header gives the size, so an oversized image is refused without being decoded.
  const { format, width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(rejectImage);
  if (!IMAGE_FORMATS.has(format)) rejectImage();
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError(413, 'image_too_large', `The image exceeds ${LIMITS.imagePixels} pixels.`);
  }
  // Only decoding reveals a truncated file. A thumbnail is the cheapest complete decode.
  await sharp(image, { failOn: 'error' }).resize(32, 32, { fit: 'fill' }).raw().toBuffer().catch(rejectImage);
}

/** Returns the bytes of the multipart field `image`, held in memory only, or refuses the request. */
export async function readImageUpload(request: FastifyRequest): Promise<Buffer> {
  const image = await readImageField(request);
  await assertValidImage(image);
  return image;
}
