import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { createRemovalElement } from './manifestSupport';

/** The app's permissions, by their names without `android.permission.`. */
type Permissions = Record<string, { maxSdkVersion?: number; neverForLocation?: boolean }>;

/** Permissions that Gradle would merge in from Expo's template and the libraries. */
const LIBRARY_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // androidx.biometric, through expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages, the install referrer and icon badges, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Replaces the manifest's permissions. Expo's `android.permissions` cannot set attributes. */
const withPermissions: ConfigPlugin<Permissions> = (config, permissions) =>
  withAndroidManifest(config, (manifestConfig) => {
    const declared = Object.entries(permissions).map(([name, options]) => ({
      $: {
        'android:name': `android.permission.${name}`,
        ...(options.maxSdkVersion && { 'android:maxSdkVersion': String(options.maxSdkVersion) }),
        ...(options.neverForLocation && { 'android:usesPermissionFlags': 'neverForLocation' }),
      },
    }));
    const blocked = LIBRARY_PERMISSIONS.filter(
      (name) => !declared.some(({ $ }) => $['android:name'] === name),
    ).map(createRemovalElement);

    manifestConfig.modResults.manifest['uses-permission'] = [...declared, ...blocked];
    return manifestConfig;
  });

export default withPermissions;
