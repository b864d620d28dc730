import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { BuildInfo } from '@/types/system';

/** The fields that app.json and app.config.ts provide. */
const configSchema = z.object({
  version: z.string(),
  android: z.object({ package: z.string() }),
  extra: z
    .object({ sourceUrl: z.string().optional(), credentialPem: z.string().optional() })
    .optional(),
});

export function getPackageName(): string {
  return configSchema.parse(Constants.expoConfig).android.package;
}

export function readBuildInfo(): BuildInfo {
  const { version, extra } = configSchema.parse(Constants.expoConfig);
  return {
    version,
    apiLevel: Number(Platform.Version),
    sourceUrl: extra?.sourceUrl ?? null,
    credentialPem: extra?.credentialPem ?? null,
  };
}
