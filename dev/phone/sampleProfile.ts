import type { SessionProfile } from '@/types/projection';

/** A 19.5:9 head unit, whose 720p content is 1280x592 px. */
export const SAMPLE_PROFILE: SessionProfile = {
  screenSizePx: { width: 2340, height: 1080 },
  resolution: '720p',
  controlSize: 'large',
  audioOutput: 'device',
  identity: { unitId: 'unit-0001', displayName: 'Binnacle', softwareVersion: '0.1.0' },
  isLocationAvailable: true,
};
