const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: productionConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle } = productionConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...productionConfig.platforms, 'web'],
  experiments: { ...productionConfig.experiments, typedRoutes: false },
  web: { output: 'single' },
};
