import appConfig from '../app.config.js';

export default {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  extra: appConfig.extra,
  platforms: [...appConfig.platforms, 'web'],
};
