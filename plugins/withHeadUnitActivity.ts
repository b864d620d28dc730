import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withMainActivity,
  withPlugins,
} from 'expo/config-plugins';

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

const withHomeActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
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

const withHeadUnitActivity: ConfigPlugin = (config) =>
  withPlugins(config, [withHomeActivity, withKeyDispatch]);

export default withHeadUnitActivity;
