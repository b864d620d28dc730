export type CancelTimeout = () => void;

export type Clock = {
  /** Wall-clock time. It can jump, and it can be wrong on a device without internet. */
  getEpochMs(): number;
  /** Time that never goes backwards and continues during sleep. */
  getMonotonicMs(): number;
  /** Unlike `setTimeout`, also fires while the activity is paused. */
  startTimeout(delayMs: number, onTimeout: () => void): CancelTimeout;
};
