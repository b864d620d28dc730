/** Left and right keep these accents on every screen. */
export const LEAN_ACCENTS = { left: 'blue', right: 'orange' } as const;

export function getLeanSide(leanDeg: number): 'left' | 'right' | 'upright' {
  if (leanDeg === 0) return 'upright';
  return leanDeg < 0 ? 'left' : 'right';
}
