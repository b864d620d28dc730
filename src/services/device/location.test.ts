import * as Location from 'expo-location';

import { flushPromises } from '../../../dev/fakes/simulatedClock';

import { createLocationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const COORDS = {
  latitude: 47,
  longitude: 11,
  accuracy: 4,
  speed: 12,
  altitude: 620,
  altitudeAccuracy: 6,
  heading: 0,
};

function readFix(coords: Partial<Location.LocationObjectCoords>) {
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockResolvedValue({ timestamp: 0, coords: { ...COORDS, ...coords } });
  return createLocationService().getLastKnownFix();
}

it('maps a complete fix', async () => {
  expect(await readFix({})).toEqual({
    latitudeDeg: 47,
    longitudeDeg: 11,
    accuracyM: 4,
    speedMps: 12,
    ellipsoidAltitudeM: 620,
    verticalAccuracyM: 6,
  });
});

it('maps the zeros of missing fields to null', async () => {
  expect(await readFix({ accuracy: 0, speed: 0, altitude: 0, altitudeAccuracy: 0 })).toMatchObject({
    accuracyM: null,
    speedMps: null,
    ellipsoidAltitudeM: null,
    verticalAccuracyM: null,
  });
});

it('field case 17: keeps a speed of 0 in a satellite fix', async () => {
  expect(await readFix({ speed: 0 })).toMatchObject({ speedMps: 0 });
});

it('has no last known fix without the permission', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockRejectedValue(new Error('Unauthorized'));

  expect(await createLocationService().getLastKnownFix()).toBeNull();
});

it('removes a watch that was unsubscribed before it started', async () => {
  const remove = jest.fn();
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });

  createLocationService().watchFixes(jest.fn())();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});
