import type { Brush } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { getPolarPoint } from '../drawing/paths';
import { drawShadow, drawSolid } from '../drawing/shading';
import { fillPath, repeatMarkup, strokePath, transformMarkup } from '../drawing/svg';

/** One tier of a side wall. `overhang` is how far a lumpy filling protrudes. */
export type Tier = readonly [color: string, height: number, overhang?: number];

const SWEEP_STEP = 1;

/** Draws the top face `outline` above its side wall in oblique projection. `tiers` run from top to bottom. */
export function drawStack(
  brush: Brush,
  outline: string,
  color: string,
  tiers: readonly Tier[],
  detail = '',
): string {
  const totalHeight = tiers.reduce((sum, [, height]) => sum + height, 0);
  const shiftDown = (markup: string, distance: number) =>
    transformMarkup(markup, getPolarPoint(distance - totalHeight / 2, 90 - brush.angle));

  let markup = shiftDown(drawShadow(brush, outline, 12), totalHeight);
  let bottom = totalHeight;
  for (const [tierColor, height, overhang = 0] of [...tiers].reverse()) {
    const dashes = repeatMarkup(8, () => `${brush.random.between(3, 20).toFixed(0)} ${overhang * 2} `).trim();
    markup += shiftDown(strokePath(outline, darkenColor(tierColor, 0.9), 2 + overhang, 0.22), bottom + 0.6);
    markup += repeatMarkup(Math.ceil(height / SWEEP_STEP), (_, ratio) => {
      const tone =
        ratio < 0.6
          ? darkenColor(tierColor, (0.6 - ratio) * 0.4)
          : lightenColor(tierColor, (ratio - 0.6) * 0.25);
      const lumps = overhang ? strokePath(outline, tone, overhang * 2, 1, dashes) : '';
      return shiftDown(fillPath(outline, tone) + lumps, bottom - ratio * height);
    });
    bottom -= height;
  }
  return markup + shiftDown(drawSolid(brush, outline, color, { depth: 5, detail, shadow: 0 }), 0);
}
