import {
  SensorBatchSchema,
  SensorMessageId,
  SensorRequestSchema,
  SensorResponseSchema,
  SensorType,
  Status,
} from '@/services/projection/proto';

import { checkRule, decodeStrictly } from './strictDecoding';
import type { ChannelContext, PhoneChannel } from './types';

/** Subscribes to each advertised sensor, and accepts its samples only after the response. */
export function createSensorReceiver(
  { record, send }: ChannelContext,
  sensorTypes: readonly SensorType[],
): PhoneChannel {
  let responseCount = 0;

  function checkSubscribed(sensorType: SensorType, samples: readonly unknown[]) {
    checkRule(
      samples.length === 0 || sensorTypes.slice(0, responseCount).includes(sensorType),
      `A sample of sensorType=${sensorType} precedes its SensorResponse`,
    );
  }

  return {
    onOpen() {
      for (const sensorType of sensorTypes) {
        send(SensorMessageId.SENSOR_REQUEST, SensorRequestSchema, { sensorType, updatePeriod: 0n });
      }
    },
    handlers: {
      [SensorMessageId.SENSOR_RESPONSE](payload) {
        const { status } = decodeStrictly(SensorResponseSchema, payload);
        checkRule(status === Status.SUCCESS, `SensorResponse has status=${status}`);
        responseCount++;
      },
      [SensorMessageId.SENSOR_BATCH](payload) {
        const { nightModes, drivingStates, locations } = decodeStrictly(SensorBatchSchema, payload);
        checkSubscribed(SensorType.NIGHT_MODE, nightModes);
        checkSubscribed(SensorType.DRIVING_STATUS, drivingStates);
        checkSubscribed(SensorType.LOCATION, locations);

        record.nightModes.push(...nightModes.map(({ isNight }) => isNight));
        record.drivingRestrictions.push(...drivingStates.map(({ restrictions }) => restrictions));
        for (const { latitudeE7, longitudeE7, speedE3 } of locations) {
          record.locations.push({ latitudeE7, longitudeE7, speedE3 });
        }
      },
    },
  };
}
