import type { MessageInitShape } from '@bufbuild/protobuf';

import type { Clock } from '@/types/clock';
import type { LocationFix } from '@/types/sensors';
import { clamp } from '@/utils/clamp';

import { decodeMessage } from '../messageCodec';
import {
  SensorBatchSchema,
  SensorMessageId,
  SensorRequestSchema,
  SensorResponseSchema,
  SensorType,
  Status,
} from '../proto';

import type { Channel, SendMessage } from './channel';

const UNSUBSCRIBE_PERIOD = BigInt(-1);
/** No keyboard (2), no configuration (8) and limited message length (16). */
const DRIVING_RESTRICTIONS = 26;
/** About 1 Hz, with a tolerance so that jitter does not discard fixes of a 1 Hz receiver. */
const MINIMUM_LOCATION_INTERVAL_MS = 900;
const INT32_MAX = 2 ** 31 - 1;

export type VehicleState = { isNight: boolean; isDriving: boolean };

type Dependencies = {
  send: SendMessage;
  clock: Clock;
  advertisedTypes: readonly SensorType[];
  getVehicleState(): VehicleState;
};

export type SensorChannel = Channel & {
  sendNightMode(): void;
  sendDrivingStatus(): void;
  sendLocation(fix: LocationFix): void;
};

/** Returns `value` times 10^`exponent` as an int32, or undefined if `value` is unknown. */
function convertToFixedPoint(value: number | null, exponent: number, minimum = -INT32_MAX) {
  if (value === null || !Number.isFinite(value)) return undefined;
  return clamp(Math.round(value * 10 ** exponent), minimum, INT32_MAX);
}

export function createSensorChannel({
  send,
  clock,
  advertisedTypes,
  getVehicleState,
}: Dependencies): SensorChannel {
  const subscribedTypes = new Set<SensorType>();
  let lastLocationAtMs = -Infinity;

  function sendBatch(sensorType: SensorType, batch: MessageInitShape<typeof SensorBatchSchema>) {
    if (subscribedTypes.has(sensorType))
      send(SensorMessageId.SENSOR_BATCH, SensorBatchSchema, batch);
  }

  function sendNightMode() {
    sendBatch(SensorType.NIGHT_MODE, { nightModes: [{ isNight: getVehicleState().isNight }] });
  }

  function sendDrivingStatus() {
    const restrictions = getVehicleState().isDriving ? DRIVING_RESTRICTIONS : 0;
    sendBatch(SensorType.DRIVING_STATUS, { drivingStates: [{ restrictions }] });
  }

  return {
    handlers: {
      [SensorMessageId.SENSOR_REQUEST](payload) {
        const { sensorType, updatePeriod } = decodeMessage(SensorRequestSchema, payload);
        const isAdvertised = advertisedTypes.includes(sensorType);
        send(SensorMessageId.SENSOR_RESPONSE, SensorResponseSchema, {
          status: isAdvertised ? Status.SUCCESS : Status.INVALID_SENSOR,
        });

        if (isAdvertised && updatePeriod !== UNSUBSCRIBE_PERIOD) subscribedTypes.add(sensorType);
        else subscribedTypes.delete(sensorType);

        // A location subscription waits for the next fix, because a stored one could be stale.
        if (sensorType === SensorType.NIGHT_MODE) sendNightMode();
        if (sensorType === SensorType.DRIVING_STATUS) sendDrivingStatus();
      },
    },
    reset: () => subscribedTypes.clear(),
    sendNightMode,
    sendDrivingStatus,
    sendLocation(fix) {
      const latitudeE7 = convertToFixedPoint(fix.latitudeDeg, 7);
      const longitudeE7 = convertToFixedPoint(fix.longitudeDeg, 7);
      if (latitudeE7 === undefined || longitudeE7 === undefined) return;
      if (clock.getMonotonicMs() - lastLocationAtMs < MINIMUM_LOCATION_INTERVAL_MS) return;
      lastLocationAtMs = clock.getMonotonicMs();

      const location = {
        timestamp: BigInt(Math.round(clock.getEpochMs())),
        latitudeE7,
        longitudeE7,
        accuracyE3: convertToFixedPoint(fix.accuracyM, 3, 0),
        altitudeE2: convertToFixedPoint(fix.ellipsoidAltitudeM, 2),
        speedE3: convertToFixedPoint(fix.speedMps, 3),
      };
      sendBatch(SensorType.LOCATION, { locations: [location] });
    },
  };
}
