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
    [0, '0 km/h', '0 mph'],
    [26.8224, '97 km/h', '60 mph'],
    [null, '-- km/h', '-- mph'],
  ])('formats a speed of %p m/s', (speedMps, expectedMetric, expectedImperial) => {
    expect(formatText(metric.formatSpeed(speedMps))).toBe(expectedMetric);
    expect(formatText(imperial.formatSpeed(speedMps))).toBe(expectedImperial);
  });

  it.each([
    [84, '80 m', '280 ft'],
    [347, '350 m', '0.2 mi'],
    [996, '1.0 km', '0.6 mi'],
    [16_093, '16.1 km', '10.0 mi'],
  ])('formats a turn %p m away', (distanceM, expectedMetric, expectedImperial) => {
    expect(formatText(metric.formatTurnDistance(distanceM))).toBe(expectedMetric);
    expect(formatText(imperial.formatTurnDistance(distanceM))).toBe(expectedImperial);
  });

  it.each([
    [0, '0 min'],
    [59.4, '59 min'],
    [59.6, '1 h 0 min'],
    [72, '1 h 12 min'],
  ])('formats a duration of %p min', (durationMin, expectedText) => {
    expect(formatText(metric.formatDuration(durationMin))).toBe(expectedText);
  });

  it('keeps the sign of an altitude below sea level', () => {
    expect(formatText(imperial.formatAltitude(-86))).toBe('-282 ft');
  });

  it('takes the distance unit from the speed unit, not the altitude unit', () => {
    const mixed = createRideFormat(translator, { speedUnit: 'mph', altUnit: 'm' });

    expect(formatText(mixed.formatDistance(16_093))).toBe('10.0 mi');
  });

  it('drops the sign of lean and g-force', () => {
    expect(formatText(metric.formatLean(-20.4))).toBe('20°');
    expect(formatText(metric.formatGForce(-0.716))).toBe('0.72 g');
  });
});
