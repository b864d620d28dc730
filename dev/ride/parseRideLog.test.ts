import * as fc from 'fast-check';

import { getFuzzRunCount } from '../../test/fuzz';

import { generateRide } from './generateRide';
import { parseRideLog } from './parseRideLog';
import { replayRideLog } from './replayRideLog';
import { RideLogError } from './rideLog';

const HEADER = 'time_s,accel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z,speed_mps,accuracy_m';
const LOG = `${HEADER}\n0.00,8.5,-0.1,4.8,0.01,0,0,1.5,5\n0.02,8.4,0.2,4.9,0,0,0.02,,\n`;

describe('parseRideLog', () => {
  it('reads samples, and fixes where present', () => {
    expect(parseRideLog(LOG)).toEqual([
      {
        timeS: 0,
        accelerometer: { x: 8.5, y: -0.1, z: 4.8 },
        gyroscope: { x: 0.01, y: 0, z: 0 },
        fix: { speedMps: 1.5, accuracyM: 5 },
        expected: null,
      },
      expect.objectContaining({ timeS: 0.02, fix: null }),
    ]);
  });

  it.each([
    ['CRLF', LOG.replaceAll('\n', '\r\n')],
    ['semicolons and decimal commas', LOG.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', LOG.replaceAll(',', '\t')],
    ['a title and empty rows', `Sunday ride\n\n${LOG},,,\n\n`],
    ['quoted fields', LOG.replace(/[^,\n]+/g, '"$&"')],
    ['an upper-case header', LOG.toUpperCase()],
    ['omitted trailing fields', LOG.replace(',,', '')],
  ])('reads a file with %s', (_name, text) => {
    expect(parseRideLog(text)).toEqual(parseRideLog(LOG));
  });

  it.each([
    ['', 'No header line'],
    [HEADER, 'No data rows'],
    [LOG.replace('gyro_y', 'y'), 'Line 1: expected one column "gyro_y", found 0.'],
    [`Title\n${LOG.replace('8.4', 'abc')}`, 'Line 4: accel_x is "abc"; expected a number.'],
    [LOG.replace('1.5,5', '1.5,'), 'Line 2: accuracy_m is ""; expected a number.'],
    [LOG.replace('1.5', '1,5'), 'Line 2: 10 fields, but the header has 9.'],
    [LOG.replace('0.00', '7'), 'Line 3: time_s decreases from 7 to 0.02'],
  ])('names the line and the cause (%#)', (text, expectedMessage) => {
    expect(() => parseRideLog(text)).toThrow(expectedMessage);
  });

  it('returns finite numbers or throws a RideLogError for a damaged file', () => {
    const insertion = fc.string({ unit: fc.constantFrom(...'",;\n\r\t.-e9x '), maxLength: 6 });
    fc.assert(
      fc.property(fc.nat(LOG.length), fc.nat(8), insertion, (index, deletedCount, text) => {
        try {
          return parseRideLog(LOG.slice(0, index) + text + LOG.slice(index + deletedCount)).every(
            ({ timeS, accelerometer: { x, y, z } }) => [timeS, x, y, z].every(Number.isFinite),
          );
        } catch (error) {
          return error instanceof RideLogError;
        }
      }),
      { seed: 1, numRuns: getFuzzRunCount() },
    );
  });
});

describe('replayRideLog', () => {
  const rows = generateRide([{ durationS: 8, speedKmh: 50 }], {});

  it('returns one sample for each row', async () => {
    expect((await replayRideLog(rows)).samples).toHaveLength(rows.length);
  });

  it('refuses a log that starts in motion', async () => {
    await expect(replayRideLog(rows.filter(({ timeS }) => timeS > 7))).rejects.toThrow(
      'Cannot calibrate on the first 3 s: speed_mps shows that the vehicle is moving.',
    );
  });
});
