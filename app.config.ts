// Lets Expo load the TypeScript plugins that app.json names.
import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

import { readBuildSettings } from './plugins/buildSettings';

export default function createConfig({ config, projectRoot }: ConfigContext) {
  return { ...config, extra: readBuildSettings(process.env, projectRoot) };
}
