import type { Size } from '@/types/projection';

/** Sizes in reference dp. */
export const MIN_LIVE_VALUE_SIZE = 88;
export const DASHBOARD_GAP = 8;

/** The font size of a live value that shares an area of `size` with a drawing. */
export function getReadoutSize({ width, height }: Size): number {
  return Math.max(MIN_LIVE_VALUE_SIZE, Math.min(width * 0.28, height * 0.36));
}
