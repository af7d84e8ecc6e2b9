import sharp from 'sharp';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** JPEG bytes by size. */
export type PhotoImages = Record<PhotoSize, Buffer>;

const MAX_SIDE_PIXELS: Record<PhotoSize, number> = { full: 1600, thumbnail: 640 };
const JPEG_QUALITY = 80;

/** sharp writes no metadata unless asked to, so the result has no location, date or camera model. */
function encodeJpeg(image: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(MAX_SIDE_PIXELS[size], MAX_SIDE_PIXELS[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns the stored forms of an image that passed `assertValidImage`. */
export async function resizePhoto(image: Buffer): Promise<PhotoImages> {
  const full = await encodeJpeg(image, 'full');
  return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
}

/** Like `resizePhoto`, but keeps the bytes of an exported photo, which encoding again would degrade. */
export async function restorePhoto(image: Buffer): Promise<PhotoImages> {
  const { format, width, height, exif, icc, iptc, xmp } = await sharp(image).metadata();
  const isInStoredForm =
    format === 'jpeg' && Math.max(width, height) <= MAX_SIDE_PIXELS.full && !(exif || icc || iptc || xmp);
  return isInStoredForm
    ? { full: image, thumbnail: await encodeJpeg(image, 'thumbnail') }
    : resizePhoto(image);
}
