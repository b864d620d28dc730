import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { createRemovalElement, upsertElements } from './manifestSupport';

const DISABLED_FLAGS = [
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
];

/** Expo's manifest type omits `<provider>`. */
type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: ReturnType<typeof createRemovalElement>[];
};

/** expo-notifications links Firebase Messaging. This removes the components that would start it. */
const withoutFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { getMainApplicationOrThrow, addMetaDataItemToMainApplication } = AndroidConfig.Manifest;
    const application: Application = getMainApplicationOrThrow(manifestConfig.modResults);

    for (const flag of DISABLED_FLAGS) addMetaDataItemToMainApplication(application, flag, 'false');
    application.provider = upsertElements(application.provider, [
      createRemovalElement('com.google.firebase.provider.FirebaseInitProvider'),
    ]);
    application.receiver = upsertElements(application.receiver, [
      createRemovalElement('com.google.firebase.iid.FirebaseInstanceIdReceiver'),
    ]);
    application.service = upsertElements(application.service, [
      createRemovalElement('com.google.firebase.messaging.FirebaseMessagingService'),
      createRemovalElement('expo.modules.notifications.service.ExpoFirebaseMessagingService'),
    ]);
    return manifestConfig;
  });

export default withoutFirebase;
