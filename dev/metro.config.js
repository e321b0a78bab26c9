const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

const rootConfig = require('../metro.config');

const { handleShopRequest } = requireTypeScript('./shop/shopMiddleware.ts', __filename);

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;

// The app's source is outside this project. Unwatched, its edits would need a restart.
config.watchFolders.push(path.resolve(__dirname, '..'));
// Each file that Playwright writes would otherwise trigger a refresh.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/]/);

// expo-sqlite loads SQLite as a WebAssembly asset in the browser.
config.resolver.assetExts.push('wasm');

config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handleShopRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
