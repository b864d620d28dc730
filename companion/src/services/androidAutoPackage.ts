/** companion/app.json lists the same package under `<queries>`. */
export const ANDROID_AUTO_PACKAGE = 'com.google.android.projection.gearhead';
