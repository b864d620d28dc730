import type { Settings } from '@/store/settingsStore';
import type { WifiBand } from '@/types/connection';
import type { Size, VideoResolution } from '@/types/projection';

const AUTO_RESOLUTIONS: VideoResolution[] = ['1080p', '720p', '480p'];
const EARLY_DROP_DURATION_MS = 30_000;
const EARLY_DROPS_PER_STEP = 3;

type VideoQualityPolicy = {
  selectResolution(
    setting: Settings['videoQuality'],
    band: WifiBand,
    screenSizePx: Size,
  ): VideoResolution;
  recordSessionLoss(sessionDurationMs: number): void;
  reset(): void;
};

/** Auto starts from the band and steps down after three consecutive early drops. */
export function createVideoQualityPolicy(): VideoQualityPolicy {
  let earlyDropCount = 0;
  let stepDownCount = 0;

  return {
    selectResolution(setting, band, screenSizePx) {
      if (setting !== 'auto') return setting;
      const benefitsFrom1080p =
        band === '5GHz' && Math.min(screenSizePx.width, screenSizePx.height) > 720;
      return AUTO_RESOLUTIONS[(benefitsFrom1080p ? 0 : 1) + stepDownCount] ?? '480p';
    },
    recordSessionLoss(sessionDurationMs) {
      earlyDropCount = sessionDurationMs < EARLY_DROP_DURATION_MS ? earlyDropCount + 1 : 0;
      if (earlyDropCount < EARLY_DROPS_PER_STEP) return;
      earlyDropCount = 0;
      stepDownCount += 1;
    },
    reset() {
      earlyDropCount = 0;
      stepDownCount = 0;
    },
  };
}
