import type { LocationFix } from '@/types/sensors';

import {
  createConnectedHarness,
  createSessionHarness,
} from '../../../../test/projection/sessionHarness';
import { decodeMessage } from '../messageCodec';
import {
  SensorMessageId,
  SensorRequestSchema,
  SensorResponseSchema,
  SensorType,
  Status,
} from '../proto';

const FIX: LocationFix = {
  latitudeDeg: -46.5286,
  longitudeDeg: 10.4531,
  accuracyM: 4.5,
  speedMps: 13.889,
  ellipsoidAltitudeM: null,
  verticalAccuracyM: null,
};

it('sends the night mode and driving status that were set before the connection', async () => {
  const { session, connectPhone } = createSessionHarness();
  session.setNightMode(true);
  session.setDriving(true);

  const phone = await connectPhone();

  expect(phone.record).toMatchObject({ nightModes: [true], drivingRestrictions: [26] });
});

it('sends each change of night mode once', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness();

  for (const isNight of [true, true, false]) session.setNightMode(isNight);
  await deliverMessages();

  expect(phone.record.nightModes).toEqual([false, true, false]);
});

it('restricts the phone only while driving', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness();

  for (const isDriving of [true, false]) session.setDriving(isDriving);
  await deliverMessages();

  expect(phone.record.drivingRestrictions).toEqual([0, 26, 0]);
});

it('sends a location in fixed point', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness();

  session.sendLocation(FIX);
  await deliverMessages();

  expect(phone.record.locations).toEqual([
    { latitudeE7: -465_286_000, longitudeE7: 104_531_000, speedE3: 13_889 },
  ]);
});

it('reduces a 2 Hz receiver to one location a second', async () => {
  const { clock, session, phone } = await createConnectedHarness();

  for (let index = 0; index < 10; index++) {
    session.sendLocation(FIX);
    await clock.advanceBy(500);
  }

  expect(phone.record.locations).toHaveLength(5);
});

it('sends no location if the profile has none', async () => {
  const { session, phone, deliverMessages } = await createConnectedHarness({
    isLocationAvailable: false,
  });

  session.sendLocation(FIX);
  await deliverMessages();

  expect(phone.record.locations).toEqual([]);
});

it('stops sending a sensor after the phone unsubscribes', async () => {
  const { session, phone, createInjector, deliverMessages } = await createConnectedHarness();

  createInjector('sensor')(SensorMessageId.SENSOR_REQUEST, SensorRequestSchema, {
    sensorType: SensorType.NIGHT_MODE,
    updatePeriod: -1n,
  });
  session.setNightMode(true);
  await deliverMessages();

  expect(phone.record.nightModes).toEqual([false]);
});

it('refuses a sensor that it did not advertise', async () => {
  const { transport, createInjector } = await createConnectedHarness();
  const send = jest.spyOn(transport, 'send').mockImplementation();

  createInjector('sensor')(SensorMessageId.SENSOR_REQUEST, SensorRequestSchema, {
    sensorType: SensorType.GEAR,
    updatePeriod: 0n,
  });

  const statuses = send.mock.calls.map(
    ([{ payload }]) => decodeMessage(SensorResponseSchema, payload).status,
  );
  expect(statuses).toEqual([Status.INVALID_SENSOR]);
});
