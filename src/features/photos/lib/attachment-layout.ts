import { spacing } from '@/src/theme';

export const TILE_GAP = spacing.xxs;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export interface TileSize {
  width: number;
  height: number;
}

interface TilePosition {
  aspectRatio: number;
  index: number;
  photoCount: number;
  gridWidth: number;
}

/** One photo keeps its aspect ratio within bounds. Several form pairs, after a full row if odd. */
export function getTileSize({ aspectRatio, index, photoCount, gridWidth }: TilePosition): TileSize {
  if (photoCount === 1) {
    const tileRatio = Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    return { width: gridWidth, height: Math.round(gridWidth / tileRatio) };
  }
  const side = (gridWidth - TILE_GAP) / 2;
  const isFullRow = photoCount % 2 === 1 && index === 0;
  return { width: isFullRow ? gridWidth : side, height: side };
}
