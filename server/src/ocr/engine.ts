import type { Image } from 'paddleocr';
import { cropToText, type TextCrop } from './cropToText';
import { openImage, rotateImage, toImage } from './images';
import { loadModels, type Reading } from './models';
import type { TextBox } from './textBox';
import { straightenLine, traceLine, type TextLine } from './textLine';

/** In pixels. Detection needs less resolution than recognition, and costs more. */
const DETECTION_TEXT_HEIGHT = 26.4;
/** It bounds the detector's time and memory on the largest crops. */
const MAX_DETECTION_SCALE = 0.7;
const MIN_BOX_CONFIDENCE = 0.6;
/** Text read at a lower mean confidence may be upside down. */
const MIN_UPRIGHT_CONFIDENCE = 0.8;
/** The number of lines, the longest first, that decide whether a photo is upside down. */
const ORIENTATION_SAMPLE_SIZE = 8;

export type RecognizeText = (imageBytes: Uint8Array) => Promise<TextBox[]>;

type LineReading = TextLine & Reading;

function toTextBox({ text, left, right, height, getCenterY }: LineReading): TextBox {
  const [leftY, rightY] = [getCenterY(left), getCenterY(right)];
  return {
    text,
    left,
    right,
    centerY: (leftY + rightY) / 2,
    height,
    slope: (rightY - leftY) / (right - left),
  };
}

const getMeanConfidence = (readings: readonly Reading[]): number =>
  readings.reduce((sum, { confidence }) => sum + confidence, 0) / Math.max(readings.length, 1);

const getAspectRatio = ({ left, right, height }: TextLine): number => (right - left) / height;

/** Loads the engine. Inference blocks the event loop: call this in a child process. */
export async function loadEngine(): Promise<RecognizeText> {
  const { detectBoxes, detectOutlines, recognizeLine } = await loadModels();

  /** Returns the lines of `image`, the longest first. */
  async function detectLines({ image, textHeight }: TextCrop): Promise<TextLine[]> {
    const scale = Math.min(DETECTION_TEXT_HEIGHT / textHeight, MAX_DETECTION_SCALE);
    const smallImage = await toImage(openImage(image).resize(Math.ceil(image.width * scale)));
    const [scaleX, scaleY] = [image.width / smallImage.width, image.height / smallImage.height];
    return (await detectOutlines(smallImage))
      .flatMap((outline) => traceLine(outline.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY }))) ?? [])
      .sort((first, second) => getAspectRatio(second) - getAspectRatio(first));
  }

  async function readLines(image: Image, lines: readonly TextLine[]): Promise<LineReading[]> {
    const readings: LineReading[] = [];
    for (const line of lines)
      readings.push({ ...line, ...(await recognizeLine(straightenLine(image, line))) });
    return readings;
  }

  async function isUpsideDown(image: Image, sample: readonly LineReading[]): Promise<boolean> {
    if (getMeanConfidence(sample) >= MIN_UPRIGHT_CONFIDENCE) return false;
    const rotatedSample: Reading[] = [];
    for (const line of sample)
      rotatedSample.push(await recognizeLine(await rotateImage(straightenLine(image, line), 180)));
    return getMeanConfidence(rotatedSample) > getMeanConfidence(sample);
  }

  async function readCrop({ image, textHeight }: TextCrop): Promise<LineReading[]> {
    const lines = await detectLines({ image, textHeight });
    const sample = await readLines(image, lines.slice(0, ORIENTATION_SAMPLE_SIZE));
    if (!(await isUpsideDown(image, sample)))
      return [...sample, ...(await readLines(image, lines.slice(ORIENTATION_SAMPLE_SIZE)))];
    const rotatedImage = await rotateImage(image, 180);
    return readLines(rotatedImage, await detectLines({ image: rotatedImage, textHeight }));
  }

  return async (imageBytes) => {
    const crop = await cropToText(imageBytes, detectBoxes);
    const readings = crop ? await readCrop(crop) : [];
    return readings
      .filter(({ text, confidence }) => text !== '' && confidence >= MIN_BOX_CONFIDENCE)
      .map(toTextBox);
  };
}
