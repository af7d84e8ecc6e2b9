import type { Image } from 'paddleocr';
import { cropToText, type TextCrop } from './cropToText';
import type { Reading } from './decodeLine';
import { openImage, rotateImage, toImage } from './images';
import { loadModels } from './models';
import { isUpsideDown, type ReadLine } from './orientation';
import type { TextBox } from './textBox';
import { straightenLine, traceLine, type TextLine } from './textLine';

/** In pixels. Detection needs less resolution than recognition, and costs more. */
const DETECTION_TEXT_HEIGHT = 26.4;
/** It bounds the detector's time and memory on the largest crops. */
const MAX_DETECTION_SCALE = 0.7;
/** Text of a lower confidence is mostly noise, which the parser would return as products. */
const MIN_BOX_CONFIDENCE = 0.7;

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

const getAspectRatio = ({ left, right, height }: TextLine): number => (right - left) / height;

/** The lines' images are prepared on other threads while the model runs. */
const readLines = (lines: readonly TextLine[], readLine: ReadLine<TextLine>): Promise<LineReading[]> =>
  Promise.all(lines.map(async (line) => ({ ...line, ...(await readLine(line)) })));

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

  /** Returns a function that reads a line of `image`, and recognizes each line only once. */
  function createLineReader(image: Image): ReadLine<TextLine> {
    const readingByLine = new Map<TextLine, Reading>();
    return async (line) => {
      const reading = readingByLine.get(line) ?? (await recognizeLine(straightenLine(image, line)));
      readingByLine.set(line, reading);
      return reading;
    };
  }

  async function readCrop({ image, textHeight }: TextCrop): Promise<LineReading[]> {
    const lines = await detectLines({ image, textHeight });
    const readUpright = createLineReader(image);
    const readRotated = async (line: TextLine) =>
      recognizeLine(await rotateImage(straightenLine(image, line), 180));
    if (!(await isUpsideDown(lines, readUpright, readRotated))) return readLines(lines, readUpright);
    const rotatedImage = await rotateImage(image, 180);
    return readLines(await detectLines({ image: rotatedImage, textHeight }), createLineReader(rotatedImage));
  }

  return async (imageBytes) => {
    const crop = await cropToText(imageBytes, detectBoxes);
    const readings = crop ? await readCrop(crop) : [];
    return readings
      .filter(({ text, confidence }) => text !== '' && confidence >= MIN_BOX_CONFIDENCE)
      .map(toTextBox);
  };
}
