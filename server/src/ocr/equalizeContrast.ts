import { Image } from 'paddleocr';
import { openImage, toImage } from './images';

/** In pixels, about one line of text. */
const NEIGHBORHOOD_RADIUS = 24;
/** The gray level of a pixel that equals its neighborhood's mean, and the change per mean deviation. */
const OUTPUT_MEAN = 190;
const OUTPUT_DEVIATION = 50;
/** In gray levels. It keeps the noise on blank paper from being amplified into text. */
const NOISE_LEVEL = 4;

/** Returns the mean of each pixel's neighborhood. Blurring a reduced copy is much faster than a wide blur. */
async function getLocalMeans(image: Image): Promise<Uint8Array> {
  const { width, height } = image;
  const reducedImage = await toImage(
    openImage(image)
      .resize(Math.ceil(width / NEIGHBORHOOD_RADIUS), Math.ceil(height / NEIGHBORHOOD_RADIUS), {
        fit: 'fill',
      })
      .blur(1),
  );
  const { data } = await toImage(
    openImage(reducedImage).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );
  return data;
}

/** Gives every part of the gray `image` the same brightness and contrast, in a shadow or where the print has faded. */
export async function equalizeContrast(image: Image): Promise<Image> {
  const { width, height, data } = image;
  const means = await getLocalMeans(image);
  const deviations = new Uint8Array(data.length);
  for (let index = 0; index < data.length; index++)
    deviations[index] = Math.abs((data[index] ?? 0) - (means[index] ?? 0));
  const meanDeviations = await getLocalMeans(new Image(width, height, 1, deviations));

  const pixels = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index++) {
    const gain = OUTPUT_DEVIATION / ((meanDeviations[index] ?? 0) + NOISE_LEVEL);
    pixels[index] = OUTPUT_MEAN + gain * ((data[index] ?? 0) - (means[index] ?? 0));
  }
  return new Image(width, height, 1, new Uint8Array(pixels.buffer));
}
