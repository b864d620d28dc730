/** The weight of a new sample in a first-order low-pass filter. */
export function getLowPassWeight(stepS: number, timeConstantS: number): number {
  return 1 - Math.exp(-stepS / timeConstantS);
}
