import type { CancelTimeout, Clock } from '@/types/clock';

/** The phone restarts its encoder only if focus stays released for this long. */
const MINIMUM_RELEASE_MS = 400;
/** Cycling a stream too often can leave the phone at a low frame rate. */
const MINIMUM_CYCLE_INTERVAL_MS = 60_000;

type Dependencies = {
  clock: Clock;
  /** Whether the head unit can show video now. */
  canProject(): boolean;
  sendFocus(isProjected: boolean, isUnsolicited: boolean): void;
  /** Called before the phone is told that it has lost focus. */
  onRelease(): void;
};

type VideoFocusController = {
  hasFocus(): boolean;
  /** Tells the phone the current focus, even if it is unchanged. */
  announce(): void;
  /** Grants or releases focus if `canProject` has changed. */
  update(): void;
  /** Answers the phone's request for focus. One that cannot be granted waits for `update`. */
  answerGrantRequest(): void;
  answerReleaseRequest(): void;
  /** Releases and regains focus, which is the only way to obtain a key frame. */
  cycle(): void;
  /** Cycles after `delayMs`, or later if the rate limit requires. */
  scheduleCycle(delayMs: number): void;
  cancelScheduledCycle(): void;
  reset(): void;
};

export function createVideoFocusController({
  clock,
  canProject,
  sendFocus,
  onRelease,
}: Dependencies): VideoFocusController {
  let hasFocus = false;
  let cancelReleaseTimeout: CancelTimeout | null = null;
  let cancelCycleTimeout: CancelTimeout | null = null;
  let lastCycleAtMs = -Infinity;

  const canGrant = () => cancelReleaseTimeout === null && canProject();

  function grantFocus(isUnsolicited: boolean) {
    hasFocus = true;
    sendFocus(true, isUnsolicited);
  }

  function releaseFocus(isUnsolicited: boolean) {
    if (hasFocus) {
      hasFocus = false;
      cancelScheduledCycle();
      cancelReleaseTimeout = clock.startTimeout(MINIMUM_RELEASE_MS, () => {
        cancelReleaseTimeout = null;
        update();
      });
      onRelease();
    }
    sendFocus(false, isUnsolicited);
  }

  function update() {
    if (hasFocus && !canProject()) releaseFocus(true);
    else if (!hasFocus && canGrant()) grantFocus(true);
  }

  function cycle() {
    if (hasFocus) releaseFocus(true);
    else update();
  }

  function cancelScheduledCycle() {
    cancelCycleTimeout?.();
    cancelCycleTimeout = null;
  }

  return {
    hasFocus: () => hasFocus,
    announce: () => (canGrant() ? grantFocus(true) : releaseFocus(true)),
    update,
    answerGrantRequest() {
      if (canGrant()) grantFocus(false);
    },
    answerReleaseRequest: () => releaseFocus(false),
    cycle,
    scheduleCycle(delayMs) {
      if (!hasFocus || cancelCycleTimeout) return;
      const rateLimitMs = lastCycleAtMs + MINIMUM_CYCLE_INTERVAL_MS - clock.getMonotonicMs();
      cancelCycleTimeout = clock.startTimeout(Math.max(delayMs, rateLimitMs), () => {
        lastCycleAtMs = clock.getMonotonicMs();
        cycle();
      });
    },
    cancelScheduledCycle,
    reset() {
      hasFocus = false;
      cancelScheduledCycle();
      cancelReleaseTimeout?.();
      cancelReleaseTimeout = null;
    },
  };
}
