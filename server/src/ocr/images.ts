import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';

export interface Point {
  x: number;
  y: number;
}

export function openImage({ data, width, height }: Image): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

/** The engine works on gray images; only the models take three channels. */
export async function toImage(pipeline: Sharp, colorSpace: 'b-w' | 'srgb' = 'b-w'): Promise<Image> {
  const { data, info } = await pipeline.toColorspace(colorSpace).raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

export const rotateImage = (image: Image, clockwiseDegrees: number): Promise<Image> =>
  toImage(openImage(image).rotate(clockwiseDegrees, { background: 'gray' }));
