// Lets Expo load the TypeScript plugins that app.json names.
import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

export default function createConfig({ config }: ConfigContext) {
  return config;
}
