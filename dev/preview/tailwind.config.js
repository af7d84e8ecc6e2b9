const path = require('node:path');
const appConfig = require('../../tailwind.config');

module.exports = {
  ...appConfig,
  content: appConfig.content.files.map((pattern) => path.resolve(__dirname, '../..', pattern)),
  // Otherwise the browser resolves 50 unused custom properties on every element.
  experimental: { optimizeUniversalDefaults: true },
};
