/** The number of cases per property test. `FUZZ_SCALE=100 npm test` makes a long run. */
export function getFuzzRunCount(defaultRunCount = 200) {
  return defaultRunCount * Number(process.env.FUZZ_SCALE ?? 1);
}
