import { Image, type Box } from 'paddleocr';
import sharp, { type Region, type Sharp } from 'sharp';

/** The long sides, in pixels, of the decoded photo and of the copy in which the text is located. */
const MAX_PHOTO_SIDE = 4096;
const OVERVIEW_SIDE = 1024;
/** The height of the recognition model's input. */
const TEXT_HEIGHT = 48;
const MAX_CROP_PIXELS = 5_000_000;
/** In text heights. It covers the ends of lines that the overview missed. */
const CROP_MARGIN = 5;

/** Stretching the contrast makes dim and faded print readable. */
async function toNormalizedImage(pipeline: Sharp): Promise<Image> {
  const { data, info } = await pipeline.normalise().raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

/** Returns the short side of `box`, at any rotation. */
function getTextHeight({ points, width, height }: Box): number {
  if (!points) return Math.min(width, height);
  const [first, second, third] = points;
  return Math.min(
    Math.hypot(second.x - first.x, second.y - first.y),
    Math.hypot(third.x - second.x, third.y - second.y),
  );
}

function getMedianTextHeight(boxes: readonly Box[]): number {
  const heights = boxes.map(getTextHeight).sort((first, second) => first - second);
  return Math.max(heights[heights.length >> 1] ?? 0, 1);
}

const isSideways = (boxes: readonly Box[]): boolean =>
  boxes.filter((box) => box.height > box.width).length > boxes.length / 2;

/**
 * Returns the strip of `photo` that holds `boxes` plus `margin`, both of which are multiplied by `scale`.
 * The strip keeps the photo's whole length, because the overview can miss a long run of faint lines.
 */
function getTextStrip(
  boxes: readonly Box[],
  margin: number,
  scale: number,
  photo: { width: number; height: number },
): Region {
  const [position, size] = isSideways(boxes) ? (['y', 'height'] as const) : (['x', 'width'] as const);
  const start = Math.min(...boxes.map((box) => box[position])) - margin;
  const end = Math.max(...boxes.map((box) => box[position] + box[size])) + margin;
  const offset = Math.max(Math.floor(start * scale), 0);
  const extent = Math.min(Math.ceil(end * scale), photo[size]) - offset;
  return position === 'x'
    ? { left: offset, top: 0, width: extent, height: photo.height }
    : { left: 0, top: offset, width: photo.width, height: extent };
}

/**
 * Returns the part of a photo that holds text, with horizontal lines of a standard height, or null without text.
 * A receipt that fills little of the frame therefore keeps the camera's resolution.
 */
export async function cropToText(
  imageBytes: Uint8Array,
  detectText: (image: Image) => Promise<Box[]>,
): Promise<Image | null> {
  const { data, info: photo } = await sharp(imageBytes, { autoOrient: true, failOn: 'error' })
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const openPhoto = () => sharp(data, { raw: photo });

  const overview = await toNormalizedImage(
    openPhoto().resize(OVERVIEW_SIDE, OVERVIEW_SIDE, { fit: 'inside' }),
  );
  const boxes = await detectText(overview);
  if (boxes.length === 0) return null;

  const photoScale = Math.max(photo.width, photo.height) / OVERVIEW_SIDE;
  const textHeight = getMedianTextHeight(boxes);
  const region = getTextStrip(boxes, CROP_MARGIN * textHeight, photoScale, photo);
  const cropScale = Math.min(
    TEXT_HEIGHT / (textHeight * photoScale),
    Math.sqrt(MAX_CROP_PIXELS / (region.width * region.height)),
  );
  const image = await toNormalizedImage(
    openPhoto()
      .extract(region)
      .resize(Math.ceil(region.width * cropScale)),
  );
  return isSideways(boxes) ? image.rotateCounterClockwise() : image;
}
