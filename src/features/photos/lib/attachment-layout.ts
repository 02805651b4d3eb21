import { spacing } from '@/src/theme';

export const TILE_GAP = spacing.xxs;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export interface TileSize {
  width: number;
  height: number;
}

/** One photo keeps its aspect ratio within bounds. Several form pairs, after a full row if odd. */
export function getTileSizes(aspectRatios: number[], gridWidth: number): TileSize[] {
  if (aspectRatios.length === 1) {
    const aspectRatio = Math.min(Math.max(aspectRatios[0], MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    return [{ width: gridWidth, height: Math.round(gridWidth / aspectRatio) }];
  }
  const side = (gridWidth - TILE_GAP) / 2;
  const hasFullRow = aspectRatios.length % 2 === 1;
  return aspectRatios.map((_, index) => ({
    width: hasFullRow && index === 0 ? gridWidth : side,
    height: side,
  }));
}
