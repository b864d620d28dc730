import { clamp } from '@/utils/clamp';

import geoidGrid from './geoidGrid.json';

/** Rows run from latitude -90 to 90, and columns from longitude -180 to 180, both inclusive. */
export type GeoidGrid = { stepDeg: number; heightsM: number[][] };

function interpolateLinearly(position: number, count: number, getValue: (index: number) => number) {
  const index = clamp(Math.floor(position), 0, count - 2);
  const lowerValue = getValue(index);
  return lowerValue + (getValue(index + 1) - lowerValue) * (position - index);
}

export function interpolateGeoidHeightM(
  { stepDeg, heightsM }: GeoidGrid,
  latitudeDeg: number,
  longitudeDeg: number,
): number {
  return interpolateLinearly((latitudeDeg + 90) / stepDeg, heightsM.length, (rowIndex) => {
    const row = heightsM[rowIndex]!;
    return interpolateLinearly((longitudeDeg + 180) / stepDeg, row.length, (index) => row[index]!);
  });
}

/**
 * The height of sea level above the WGS 84 ellipsoid, from the EGM96 model by NGA and NASA.
 * `npm run generate:geoid` writes the grid.
 */
export function getGeoidHeightM(latitudeDeg: number, longitudeDeg: number): number {
  return interpolateGeoidHeightM(geoidGrid, latitudeDeg, longitudeDeg);
}
