import type { Placement } from './drawing/brush';
import type { Point } from './drawing/paths';
import type { BaseName } from './layers/bases';
import type { Area } from './layers/regions';
import type { PieceName } from './pieces';
import type { BackdropName } from './table/backdrops';
import type { LinenName } from './table/linens';
import type { VesselChoice } from './table/vessels';

/** Overrides of a piece's default color and size. */
export interface PieceStyle {
  color?: string;
  scale?: number;
}

/** A continuous surface, such as a sauce or rice. */
export interface BaseLayer {
  base: BaseName;
  color: string;
  area?: Area;
}

/** Overlapping pieces that cover the area. A name that is listed twice is twice as frequent. */
export interface HeapLayer extends PieceStyle {
  heap: PieceName[];
  area?: Area;
}

/** The given count of each piece, spread apart over the area. */
export interface ScatterLayer extends PieceStyle {
  scatter: Partial<Record<PieceName, number>>;
  area?: Area;
}

/** One piece at each placement. */
export interface PlaceLayer extends PieceStyle {
  place: PieceName;
  at: Placement[];
}

/** Evenly spaced pieces on a line segment. */
export interface RowLayer extends PieceStyle {
  row: PieceName;
  count: number;
  from: Point;
  to: Point;
  angle?: number;
}

/** Evenly spaced pieces on a circle about the origin. `angle` is relative to the radius. */
export interface RingLayer extends PieceStyle {
  ring: PieceName;
  count: number;
  radius: number;
  angle?: number;
}

export interface NoodleLayer {
  noodles: 'nest' | 'tangle';
  color: string;
  width: number;
  area?: Area;
}

export interface DrizzleLayer {
  drizzle: 'zigzag' | 'swirl';
  color: string;
  width?: number;
  area: Area;
}

/** Layers that repeat at each placement, in their own coordinate system and optional vessel. */
export interface GroupLayer {
  group: Layer[];
  at: Placement[];
  vessel?: VesselChoice;
}

export type PieceLayer = HeapLayer | ScatterLayer | PlaceLayer | RowLayer | RingLayer;

export type Layer = BaseLayer | PieceLayer | NoodleLayer | DrizzleLayer | GroupLayer;

/** An ingredient beside the vessel: loose, heaped in a small bowl, or a small bowl of sauce in a color. */
export type Prop = PieceName | { bowl: PieceName } | { dip: string };

/** Coordinates are pixels of the full-size image, from its center. A layer's default area is the vessel's interior. */
export interface Scene {
  backdrop: BackdropName;
  linen?: LinenName;
  utensil?: PieceName;
  props?: readonly [Prop] | readonly [Prop, Prop];
  vessel: VesselChoice;
  /** Bottom to top. */
  layers: Layer[];
}

export type ScenesById = Record<string, Scene>;
