import { createVideoQualityPolicy } from './videoQuality';

const FULL_HD = { width: 2400, height: 1080 };
const HD = { width: 1600, height: 720 };

function createPolicyAfterLosses(sessionDurationsMs: number[]) {
  const policy = createVideoQualityPolicy();
  sessionDurationsMs.forEach((durationMs) => policy.recordSessionLoss(durationMs));
  return policy;
}

it.each([
  ['5GHz', FULL_HD, '1080p'],
  ['5GHz', HD, '720p'],
  ['2.4GHz', FULL_HD, '720p'],
  ['unknown', FULL_HD, '720p'],
] as const)('Auto on %s with a screen of %j selects %s', (band, screenPx, expectedResolution) => {
  expect(createVideoQualityPolicy().selectResolution('auto', band, screenPx)).toBe(
    expectedResolution,
  );
});

it('stops stepping down at 480p', () => {
  const policy = createPolicyAfterLosses(Array(12).fill(1000));
  expect(policy.selectResolution('auto', '2.4GHz', FULL_HD)).toBe('480p');
});

it('counts only consecutive early drops', () => {
  const policy = createPolicyAfterLosses([1000, 1000, 600_000, 1000, 1000]);
  expect(policy.selectResolution('auto', '5GHz', FULL_HD)).toBe('1080p');
});

it('never overrides a fixed setting', () => {
  const policy = createPolicyAfterLosses([1000, 1000, 1000]);
  expect(policy.selectResolution('1080p', '2.4GHz', HD)).toBe('1080p');
});
