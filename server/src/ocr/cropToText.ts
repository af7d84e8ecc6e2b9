import type { Image } from 'paddleocr';
import sharp from 'sharp';
import { openImage, rotateImage, toImage } from './images';
import { locateText, type DetectBoxes } from './locateText';
import { LINE_IMAGE_HEIGHT } from './textLine';

/** The long side, in pixels, of the decoded photo. */
const MAX_PHOTO_SIDE = 4096;
const MAX_CROP_PIXELS = 5_000_000;
/** In text heights. It covers the ends of lines that the overview missed. */
const CROP_MARGIN = 5;
/** In radians. Rotation blurs, so a photo that is almost level is not rotated. */
const ROTATION_STEP = Math.PI / 30;

export interface TextCrop {
  image: Image;
  /** In pixels: `LINE_IMAGE_HEIGHT`, or less where `MAX_CROP_PIXELS` limits the scale. */
  textHeight: number;
}

const decodePhoto = (imageBytes: Uint8Array): Promise<Image> =>
  toImage(
    sharp(imageBytes, { autoOrient: true, failOn: 'error' })
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  );

/**
 * Returns the part of a photo that holds text, in gray, with level lines of a standard height, or null without
 * text. It keeps the photo's whole length, because the overview can miss a long run of faint lines.
 */
export async function cropToText(imageBytes: Uint8Array, detectBoxes: DetectBoxes): Promise<TextCrop | null> {
  const { photo, corners, textHeight, angle } = await locateText(await decodePhoto(imageBytes), detectBoxes);
  if (corners.length === 0) return null;

  const rotation = Math.round(angle / ROTATION_STEP) * ROTATION_STEP;
  const levelPhoto = await rotateImage(photo, Math.round((-rotation * 180) / Math.PI));
  const cornerXs = corners.map(
    ({ x, y }) =>
      levelPhoto.width / 2 +
      (x - photo.width / 2) * Math.cos(rotation) +
      (y - photo.height / 2) * Math.sin(rotation),
  );
  const left = Math.max(Math.floor(Math.min(...cornerXs) - CROP_MARGIN * textHeight), 0);
  const right = Math.min(Math.ceil(Math.max(...cornerXs) + CROP_MARGIN * textHeight), levelPhoto.width);
  const region = { left, top: 0, width: right - left, height: levelPhoto.height };
  const scale = Math.min(
    LINE_IMAGE_HEIGHT / textHeight,
    Math.sqrt(MAX_CROP_PIXELS / (region.width * region.height)),
  );
  const image = await toImage(
    openImage(levelPhoto)
      .extract(region)
      .resize(Math.ceil(region.width * scale)),
  );
  return { image, textHeight: textHeight * scale };
}
