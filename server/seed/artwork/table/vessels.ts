import type { Brush } from '../drawing/brush';
import { darkenColor, lightenColor, mixColors } from '../drawing/color';
import { traceBlob, traceEllipse, traceRectangle, traceScallops } from '../drawing/paths';
import { drawEdgeBand, drawPatches, drawShadow, drawSolid, drawSpecks } from '../drawing/shading';
import {
  clipMarkup,
  fillDiagonal,
  repeatMarkup,
  rotateMarkup,
  strokePath,
  transformMarkup,
} from '../drawing/svg';
import type { Region } from '../layers/regions';
import { drawWoodGrain } from './backdrops';

const GLAZES = {
  white: '#fbf8f2',
  stone: '#e6dccb',
  teal: '#3c6872',
  charcoal: '#333c42',
  blue: '#4673a0',
  sky: '#a9c7d8',
  green: '#7e9f80',
  terracotta: '#bf6a42',
  red: '#b5372c',
  yellow: '#e6b648',
  pink: '#ecc3bb',
  iron: '#2f2d2d',
  steel: '#b4b7b8',
  maple: '#e2c08e',
  walnut: '#8e5d39',
};

export type GlazeName = keyof typeof GLAZES;

interface Vessel {
  draw: (brush: Brush, color: string) => string;
  /** The region that layers fill unless they declare an area. */
  interior: Region;
}

function drawBody(brush: Brush, outline: string, color: string, height: number, detail = ''): string {
  const sheen = drawEdgeBand(brush, outline, '#ffffff', -9, 0.22);
  return (
    drawShadow(brush, outline, height * 1.1, 0.5) +
    drawSolid(brush, outline, color, { depth: 7, detail: detail + sheen, shadow: 0.2 })
  );
}

/** Draws a concave surface: shaded on the side nearest the light. */
function drawWell(brush: Brush, outline: string, color: string, depth: number): string {
  const shadeColor = mixColors(color, '#33200f', 0.55);
  const surface = fillDiagonal(outline, [
    [0, mixColors(color, shadeColor, 0.13)],
    [1, lightenColor(color, 0.08)],
  ]);
  const walls =
    drawEdgeBand(brush, outline, shadeColor, -depth, 0.36) +
    drawEdgeBand(brush, outline, '#ffffff', depth * 0.4, 0.2);
  return surface + clipMarkup(walls, outline);
}

function drawGlazeSpecks(brush: Brush, color: string): string {
  return drawSpecks(brush, darkenColor(color, 0.8), 420, 1.2, 420, 0.3);
}

function drawPlate(brush: Brush, color: string): string {
  const rimLine = strokePath(traceEllipse(319), mixColors(color, '#8a7558', 0.5), 2.5, 0.6);
  return (
    drawBody(brush, traceEllipse(330), color, 26, rimLine) + drawWell(brush, traceEllipse(288), color, 16)
  );
}

function drawPatternedPlate(brush: Brush, color: string): string {
  const border =
    strokePath(traceEllipse(333), color, 7) + strokePath(traceScallops(312, 36, 14), color, 3.5, 0.85);
  return (
    drawBody(brush, traceEllipse(342), GLAZES.white, 26, border) +
    drawWell(brush, traceEllipse(292), GLAZES.white, 16)
  );
}

function drawBowl(brush: Brush, color: string): string {
  return (
    drawBody(brush, traceEllipse(328), color, 44, drawGlazeSpecks(brush, color)) +
    drawWell(brush, traceEllipse(312), color, 44)
  );
}

function drawSkillet(brush: Brush, color: string): string {
  const handle = 'M300 -52Q370 -26 440 -32L610 -40Q660 0 610 40L440 32Q370 26 300 52Z';
  const groove = strokePath('M400 0H590', '#000000', 16, 0.3);
  const handles =
    drawBody(brush, handle, color, 26, groove) +
    drawBody(brush, traceRectangle(40, 72, 30, [-330, 0]), color, 14);
  return (
    rotateMarkup(handles, 27) +
    drawBody(brush, traceEllipse(332), color, 40) +
    drawWell(brush, traceEllipse(318), color, 36)
  );
}

function drawHandles(brush: Brush, color: string, distance: number): string {
  return repeatMarkup(2, (index) => {
    const side = index * 2 - 1;
    const slot = strokePath(`M${side * (distance + 22)} -48v96`, darkenColor(color, 0.9), 15, 0.55);
    return drawBody(brush, traceRectangle(52, 86, 38, [side * distance, 0]), color, 20, slot);
  });
}

function drawPot(brush: Brush, color: string): string {
  return (
    rotateMarkup(drawHandles(brush, color, 334), -8) +
    drawBody(brush, traceEllipse(332), color, 52) +
    drawWell(brush, traceEllipse(313), '#f3e9d6', 44)
  );
}

function drawBakingDish(brush: Brush, color: string): string {
  return (
    drawHandles(brush, color, 372) +
    drawBody(brush, traceRectangle(372, 272, 64), color, 40) +
    drawWell(brush, traceRectangle(353, 253, 50), '#f3e9d6', 30)
  );
}

function drawParchment(brush: Brush, halfWidth: number, halfHeight: number): string {
  const outline = traceBlob(brush.random, halfWidth, halfHeight, {
    roughness: 0.01,
    pointCount: 56,
    squareness: 30,
  });
  const detail = drawPatches(brush, '#cfa56b', 26, 60, 400, 0.25);
  return drawSolid(brush, outline, '#f3e7cf', { depth: 3, detail, shadow: 0.25 });
}

function drawSheetPan(brush: Brush, color: string): string {
  return (
    drawBody(brush, traceRectangle(398, 290, 36), color, 24) +
    drawWell(brush, traceRectangle(382, 274, 26), color, 16) +
    drawParchment(brush, 368, 260)
  );
}

function drawBoard(brush: Brush, color: string): string {
  const groove = strokePath(traceRectangle(364, 262, 36), darkenColor(color, 0.5), 6, 0.3);
  return drawBody(brush, traceRectangle(386, 284, 52), color, 24, drawWoodGrain(brush, color) + groove);
}

function drawRoundBoard(brush: Brush, color: string): string {
  const grain = drawWoodGrain(brush, color);
  return (
    rotateMarkup(drawBody(brush, traceRectangle(150, 42, 40, [440, 0]), color, 20, grain), 30) +
    drawBody(brush, traceEllipse(350), color, 24, grain)
  );
}

function drawPlatter(brush: Brush, color: string): string {
  return (
    drawBody(brush, traceEllipse(400, 305), color, 28, drawGlazeSpecks(brush, color)) +
    drawWell(brush, traceEllipse(366, 271), color, 18)
  );
}

function drawRack(brush: Brush, color: string): string {
  const frame = traceRectangle(386, 284, 26);
  const wires = repeatMarkup(23, (index) => `M${index * 32 - 352} -284v568`) + 'M-386 -140h772M-386 140h772';
  const drawWires = (wireColor: string, opacity: number) =>
    strokePath(wires, wireColor, 3.5, opacity) + strokePath(frame, wireColor, 8, opacity);
  return transformMarkup(drawWires('#2e1204', 0.16), [7, 10]) + drawWires(color, 1);
}

function drawMuffinTin(brush: Brush, color: string): string {
  const cups = repeatMarkup(6, (index) =>
    drawWell(brush, traceEllipse(116, 116, [((index % 3) - 1) * 240, index < 3 ? -126 : 126]), color, 20),
  );
  return drawBody(brush, traceRectangle(390, 280, 44), color, 30) + cups;
}

function createInterior(radiusX: number, radiusY = radiusX, squareness = 2): Region {
  return { x: 0, y: 0, radiusX, radiusY, squareness };
}

const VESSELS = {
  plate: { draw: drawPlate, interior: createInterior(272) },
  patternedPlate: { draw: drawPatternedPlate, interior: createInterior(272) },
  platter: { draw: drawPlatter, interior: createInterior(345, 250) },
  bowl: { draw: drawBowl, interior: createInterior(282) },
  skillet: { draw: drawSkillet, interior: createInterior(296) },
  pot: { draw: drawPot, interior: createInterior(292) },
  bakingDish: { draw: drawBakingDish, interior: createInterior(342, 242, 9) },
  sheetPan: { draw: drawSheetPan, interior: createInterior(352, 246, 9) },
  board: { draw: drawBoard, interior: createInterior(350, 250, 9) },
  roundBoard: { draw: drawRoundBoard, interior: createInterior(310) },
  muffinTin: { draw: drawMuffinTin, interior: createInterior(350, 250, 9) },
  rack: { draw: drawRack, interior: createInterior(350, 250, 9) },
} satisfies Record<string, Vessel>;

export type VesselChoice = readonly [name: keyof typeof VESSELS, glaze: GlazeName];

export function drawVessel(brush: Brush, [name, glaze]: VesselChoice): string {
  return VESSELS[name].draw(brush, GLAZES[glaze]);
}

export function getInterior([name]: VesselChoice): Region {
  return VESSELS[name].interior;
}

export function hasLongHandle([name]: VesselChoice): boolean {
  return name === 'skillet' || name === 'roundBoard';
}
