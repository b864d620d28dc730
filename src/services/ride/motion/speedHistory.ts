const CAPACITY = 32;
const NOMINAL_STEP_S = 0.1;

type SpeedHistory = {
  addStep(stepS: number, speedChangeMps: number): void;
  /** How much the speed has changed during the last `durationS`. */
  getSpeedChangeMps(durationS: number): number;
  /** Replaces the history with a constant acceleration. */
  reset(accelerationMps2: number): void;
};

/** Recent inertial speed changes, for comparing a late fix with the speed at its own time. */
export function createSpeedHistory(): SpeedHistory {
  const stepsS = new Float64Array(CAPACITY);
  const changesMps = new Float64Array(CAPACITY);
  let newestIndex = 0;

  return {
    addStep(stepS, speedChangeMps) {
      newestIndex = (newestIndex + 1) % CAPACITY;
      stepsS[newestIndex] = stepS;
      changesMps[newestIndex] = speedChangeMps;
    },
    getSpeedChangeMps(durationS) {
      let remainingS = durationS;
      let totalMps = 0;
      for (let age = 0; age < CAPACITY && remainingS > 0; age++) {
        const index = (newestIndex - age + CAPACITY) % CAPACITY;
        totalMps += changesMps[index]! * Math.min(remainingS / stepsS[index]!, 1);
        remainingS -= stepsS[index]!;
      }
      return totalMps;
    },
    reset(accelerationMps2) {
      stepsS.fill(NOMINAL_STEP_S);
      changesMps.fill(accelerationMps2 * NOMINAL_STEP_S);
    },
  };
}
