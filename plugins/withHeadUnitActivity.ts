import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withMainActivity,
  withPlugins,
} from 'expo/config-plugins';

import { upsertElements } from './manifestSupport';

const HOME_CATEGORY = 'android.intent.category.HOME';

const HOME_INTENT_FILTER = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [
    { $: { 'android:name': HOME_CATEGORY } },
    { $: { 'android:name': 'android.intent.category.DEFAULT' } },
  ],
};

/** A remote that connects or disconnects changes these, which would recreate the activity. */
const INPUT_CONFIG_CHANGES = ['keyboard', 'keyboardHidden', 'navigation', 'touchscreen'];

/** Expo's own key hooks run after the focused view, too late to capture Enter. */
const KEY_DISPATCH_METHOD = `
  override fun dispatchKeyEvent(event: android.view.KeyEvent): Boolean =
    org.binnacle.launcher.KeyEventRouter.dispatchKeyEvent(event) || super.dispatchKeyEvent(event)
`;

const SUPER_ON_CREATE_CALL = 'super.onCreate(';
const SINGLE_ACTIVITY_CALL = 'org.binnacle.peerradio.session.SingleActivity.replacePrevious(this)';

/** Without it Android 16 ignores `screenOrientation` on tablets. It has no effect from target API 37. */
const ORIENTATION_PROPERTY = {
  $: {
    'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
    'android:value': 'true',
  },
};

/** Expo's manifest type omits `<property>`. */
type Activity = AndroidConfig.Manifest.ManifestActivity & {
  property?: (typeof ORIENTATION_PROPERTY)[];
};

const withHomeActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults,
    );
    const configChanges = activity.$['android:configChanges']?.split('|') ?? [];
    const otherFilters = (activity['intent-filter'] ?? []).filter(
      (filter) => !filter.category?.some(({ $ }) => $['android:name'] === HOME_CATEGORY),
    );

    activity['intent-filter'] = [...otherFilters, HOME_INTENT_FILTER];
    activity.$['android:configChanges'] = [
      ...new Set([...configChanges, ...INPUT_CONFIG_CHANGES]),
    ].join('|');
    // Expo's "landscape" allows one direction only, and a mount can need either.
    activity.$['android:screenOrientation'] = 'sensorLandscape';
    activity.property = upsertElements(activity.property, [ORIENTATION_PROPERTY]);
    // Lets Android restart the home screen after a crash that left no saved state.
    activity.$['android:stateNotNeeded'] = 'true';
    return manifestConfig;
  });

const withKeyDispatch: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const source = activityConfig.modResults;
    if (source.language !== 'kt') {
      throw new Error(`MainActivity must be Kotlin, but its language is "${source.language}".`);
    }
    if (!source.contents.includes(KEY_DISPATCH_METHOD)) {
      source.contents = source.contents.replace(/\}\s*$/, `${KEY_DISPATCH_METHOD}}\n`);
    }
    return activityConfig;
  });

const withSingleActivity: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const source = activityConfig.modResults;
    if (!source.contents.includes(SUPER_ON_CREATE_CALL)) {
      throw new Error(`MainActivity must contain "${SUPER_ON_CREATE_CALL}".`);
    }
    if (!source.contents.includes(SINGLE_ACTIVITY_CALL)) {
      source.contents = source.contents.replace(
        SUPER_ON_CREATE_CALL,
        `${SINGLE_ACTIVITY_CALL}\n    ${SUPER_ON_CREATE_CALL}`,
      );
    }
    return activityConfig;
  });

const withHeadUnitActivity: ConfigPlugin = (config) =>
  withPlugins(config, [withHomeActivity, withKeyDispatch, withSingleActivity]);

export default withHeadUnitActivity;
