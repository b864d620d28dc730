import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { upsertElements } from './manifestSupport';

/**
 * The `location` type is claimed only on API 29 to 32, so it needs no FOREGROUND_SERVICE_LOCATION.
 * src/services/device/notifications.ts selects the types.
 */
const SESSION_SERVICE = {
  $: {
    'android:name': 'org.binnacle.peerradio.session.SessionService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'connectedDevice|mediaPlayback|microphone|location',
  },
} as const;

/** Declared here and not in modules/peer-radio, which the companion links too. */
const withSessionService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = upsertElements(application.service, [SESSION_SERVICE]);
    return manifestConfig;
  });

export default withSessionService;
