import { z } from 'zod';

import type { RecordDefinition } from '@/services/storage/recordDefinition';
import type { RecordStorage } from '@/services/storage/recordStorage';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export const SUNSET_REMINDER_RANGE_MIN = { minimum: 5, maximum: 120 };

const MPH_REGION_CODES = ['US', 'GB', 'PR', 'GU', 'VI', 'LR', 'BS', 'BZ'];
const FEET_REGION_CODES = ['US', 'PR', 'GU', 'VI', 'LR'];

const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'auto']),
  projectionNight: z.enum(['off', 'on', 'auto']),
  speedUnit: z.enum(['kmh', 'mph']),
  altUnit: z.enum(['m', 'ft']),
  sunsetReminderMin: z
    .int()
    .min(SUNSET_REMINDER_RANGE_MIN.minimum)
    .max(SUNSET_REMINDER_RANGE_MIN.maximum),
  autoConnectOnUnlock: z.boolean(),
  language: z.string().nullable(),
  safetyAccepted: z.boolean(),
  audioOutput: z.enum(['device', 'phone']),
  /** Whether choosing the motorcycle mount has already asked for `audioOutput`. */
  audioOutputPrompted: z.boolean(),
  videoQuality: z.enum(['auto', '720p', '1080p']),
  controlSize: z.enum(['small', 'medium', 'large']),
  rideOverlay: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = PersistedStore<Settings>;

export const settingsRecord: RecordDefinition<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
};

export function createDefaultSettings(regionCode: string | null): Settings {
  return {
    theme: 'auto',
    projectionNight: 'auto',
    speedUnit: MPH_REGION_CODES.includes(regionCode ?? '') ? 'mph' : 'kmh',
    altUnit: FEET_REGION_CODES.includes(regionCode ?? '') ? 'ft' : 'm',
    sunsetReminderMin: 30,
    autoConnectOnUnlock: true,
    language: null,
    safetyAccepted: false,
    audioOutput: 'device',
    audioOutputPrompted: false,
    videoQuality: 'auto',
    controlSize: 'large',
    rideOverlay: false,
  };
}

export function createSettingsStore(
  storage: RecordStorage,
  regionCode: string | null,
): SettingsStore {
  return createPersistedStore(storage, settingsRecord, createDefaultSettings(regionCode));
}
