const createAppConfig = require('../app.config');

process.env.APP_VARIANT = 'development';

// This root only serves JavaScript, so it leaves out what configures a build.
const { name, slug, version, scheme, userInterfaceStyle, android, ios } =
  createAppConfig();

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  android: { package: android.package },
  ios: { bundleIdentifier: ios.bundleIdentifier },
};
