import { z } from 'zod';

import type { RecordDefinition } from '@/services/storage/recordDefinition';
import type { CalibrationState, RideMaxima, TripHistoryState } from '@/types/ride';

import type { Coordinates } from './solarPosition';

const magnitudeSchema = z.number().nonnegative();

const maximaSchema = z.object({
  maxSpeedMs: magnitudeSchema,
  maxLeanLeftDeg: magnitudeSchema,
  maxLeanRightDeg: magnitudeSchema,
  maxAccelG: magnitudeSchema,
  maxBrakeG: magnitudeSchema,
  maxAltitudeM: z.number().nullable(),
  climbM: magnitudeSchema,
});

const tripSchema = maximaSchema.extend({
  id: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  durationS: magnitudeSchema,
  distanceM: magnitudeSchema,
  headlightReminderShown: z.boolean(),
});

/** A quarter of the size of the same sample as an object. `offsetS` counts from `startedAt`. */
export type StoredSample = [offsetS: number, altitudeM: number, distanceM: number];

const profileSchema = z.array(z.tuple([z.number().min(0).max(1e9), z.number(), magnitudeSchema]));

const activeTripSchema = z.object({
  trip: tripSchema,
  lastMovedAt: z.iso.datetime(),
  /** The samples that the trip's profile record may not hold yet. */
  recentSamples: profileSchema,
});

type ActiveTripRecord = z.infer<typeof activeTripSchema>;

export const maximaRecord: RecordDefinition<RideMaxima> = {
  key: 'rideMaxima',
  version: 1,
  schema: maximaSchema,
};

export const activeTripRecord: RecordDefinition<ActiveTripRecord> = {
  key: 'activeTrip',
  version: 1,
  schema: activeTripSchema,
};

export const tripHistoryRecord: RecordDefinition<TripHistoryState> = {
  key: 'tripHistory',
  version: 1,
  schema: z.object({ trips: z.array(tripSchema) }),
};

export function getTripProfileRecord(tripId: string): RecordDefinition<StoredSample[]> {
  return { key: `tripProfile.${tripId}`, version: 1, schema: profileSchema };
}

export const calibrationRecord: RecordDefinition<CalibrationState> = {
  key: 'calibration',
  version: 1,
  schema: z.object({
    calibration: z
      .object({
        rollOffsetDeg: z.number(),
        pitchOffsetDeg: z.number(),
        mount: z.enum(['car', 'motorcycle']),
      })
      .nullable(),
  }),
};

export const sunPositionRecord: RecordDefinition<Coordinates> = {
  key: 'sunPosition',
  version: 1,
  schema: z.object({
    latitudeDeg: z.number().min(-90).max(90),
    longitudeDeg: z.number().min(-180).max(180),
  }),
};

const reminderSchema = z.object({
  /** The sunset for which the banner last appeared. */
  sunsetEpochMs: z.number(),
  /** Whether it appeared outside a trip and counts for the next trip that starts. */
  isCarriedIntoTrip: z.boolean(),
});

export type ReminderRecord = z.infer<typeof reminderSchema>;

export const headlightReminderRecord: RecordDefinition<ReminderRecord> = {
  key: 'headlightReminder',
  version: 1,
  schema: reminderSchema,
};
