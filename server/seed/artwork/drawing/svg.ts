import { createHash } from 'node:crypto';
import { formatPoint, traceEllipse, type Point } from './paths';

type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** Definitions are emitted where they are used. An id is a content hash, so equal ids never conflict. */
function createDefinitionId(content: string): string {
  return `d${createHash('sha256').update(content).digest('hex').slice(0, 12)}`;
}

/** Concatenates `count` results of `draw`. `ratio` runs from 0 for the first to 1 for the last. */
export function repeatMarkup(count: number, draw: (index: number, ratio: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index, index / Math.max(count - 1, 1))).join('');
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity.toFixed(3)}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1, dashes = 'none'): string {
  return (
    `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width.toFixed(2)}" ` +
    `stroke-opacity="${opacity.toFixed(3)}" stroke-dasharray="${dashes}"/>`
  );
}

export function transformMarkup(markup: string, position: Point, angle = 0, scale = 1): string {
  const transform = `translate(${formatPoint(position)}) rotate(${angle.toFixed(1)}) scale(${scale.toFixed(3)})`;
  return `<g transform="${transform}">${markup}</g>`;
}

export function rotateMarkup(markup: string, angle: number): string {
  return transformMarkup(markup, [0, 0], angle);
}

export function clipMarkup(markup: string, path: string): string {
  const id = createDefinitionId(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${markup}</g>`;
}

function fillGradient(path: string, element: string, attributes: string, stops: GradientStop[]): string {
  const content = stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
  const id = createDefinitionId(element + attributes + content);
  return `<${element} id="${id}" ${attributes}>${content}</${element}>${fillPath(path, `url(#${id})`)}`;
}

/** Fills `path` with a gradient from the center of its bounding box outward. */
export function fillRadial(path: string, stops: GradientStop[]): string {
  return fillGradient(path, 'radialGradient', '', stops);
}

/** Fills `path` with a gradient from the upper left of its bounding box to the lower right. */
export function fillDiagonal(path: string, stops: GradientStop[]): string {
  return fillGradient(path, 'linearGradient', 'x1="0.1" y1="0" x2="0.9" y2="1"', stops);
}

/** Draws an ellipse that fades from `opacity` at its center to transparent at its edge. */
export function drawGlow(
  center: Point,
  radius: number,
  color: string,
  opacity: number,
  radiusY = radius,
): string {
  return fillRadial(traceEllipse(radius, radiusY, center), [
    [0, color, opacity],
    [0.45, color, opacity * 0.7],
    [1, color, 0],
  ]);
}
