import { createTranslator } from '@/i18n/translator';

import { createRideFormat } from './rideFormat';

const translator = createTranslator('en', {
  languageTags: ['en'],
  regionCode: 'IE',
  uses24HourClock: true,
});
const metric = createRideFormat(translator, { speedUnit: 'kmh', altUnit: 'm' });
const imperial = createRideFormat(translator, { speedUnit: 'mph', altUnit: 'ft' });
const { formatText } = metric;

describe('createRideFormat', () => {
  it.each([
    [0, '0\u00a0km/h', '0\u00a0mph'],
    [26.8224, '97\u00a0km/h', '60\u00a0mph'],
    [null, '--\u00a0km/h', '--\u00a0mph'],
  ])('formats a speed of %p m/s', (speedMps, expectedMetric, expectedImperial) => {
    expect(formatText(metric.formatSpeed(speedMps))).toBe(expectedMetric);
    expect(formatText(imperial.formatSpeed(speedMps))).toBe(expectedImperial);
  });

  it.each([
    [84, '80\u00a0m', '280\u00a0ft'],
    [347, '350\u00a0m', '0.2\u00a0mi'],
    [996, '1.0\u00a0km', '0.6\u00a0mi'],
    [16_093, '16.1\u00a0km', '10.0\u00a0mi'],
  ])('formats a turn %p m away', (distanceM, expectedMetric, expectedImperial) => {
    expect(formatText(metric.formatTurnDistance(distanceM))).toBe(expectedMetric);
    expect(formatText(imperial.formatTurnDistance(distanceM))).toBe(expectedImperial);
  });

  it.each([
    [0, '0\u00a0min'],
    [59.4, '59\u00a0min'],
    [59.6, '1\u00a0h 0\u00a0min'],
    [72, '1\u00a0h 12\u00a0min'],
  ])('formats a duration of %p min', (durationMin, expectedText) => {
    expect(formatText(metric.formatDuration(durationMin))).toBe(expectedText);
  });

  it('keeps the sign of an altitude below sea level', () => {
    expect(formatText(imperial.formatAltitude(-86))).toBe('-282\u00a0ft');
  });

  it('takes the distance unit from the speed unit, not the altitude unit', () => {
    const mixed = createRideFormat(translator, { speedUnit: 'mph', altUnit: 'm' });

    expect(formatText(mixed.formatDistance(16_093))).toBe('10.0\u00a0mi');
  });

  it('drops the sign of lean', () => {
    expect(formatText(metric.formatLean(-20.4))).toBe('20°');
  });

  it('drops the sign of g-force', () => {
    expect(formatText(metric.formatGForce(-0.716))).toBe('0.72\u00a0g');
  });
});
