const { name, slug, scheme, orientation, userInterfaceStyle, experiments } =
  require('../app.json').expo;

// The scheme lets a development build of the root app load this entry point.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['android', 'web'],
};
