const { name, slug, scheme, orientation, userInterfaceStyle, experiments } =
  require('../../companion/app.json').expo;

// The scheme lets a development build of the companion load this entry point.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['android', 'web'],
};
