/** Derives the Expo configuration of a development entry point from its app's app.json. */
module.exports = function createDevConfig(appJson) {
  const { name, slug, scheme, orientation, userInterfaceStyle, experiments } = appJson.expo;
  return {
    name,
    slug,
    // Lets a development build of the app load the entry point.
    scheme,
    orientation,
    userInterfaceStyle,
    experiments,
    platforms: ['android', 'web'],
  };
};
