const {readFile} = require('node:fs/promises');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const STATIC_FILES = {
  '/': {file: 'index.html', type: 'text/html'},
  '/icon.svg': {file: '../src/assets/icon.svg', type: 'image/svg+xml'},
  '/Lato-Bold.ttf': {
    file: '../src/assets/fonts/Lato-Bold.ttf',
    type: 'font/ttf',
  },
  '/Lato-Black.ttf': {
    file: '../src/assets/fonts/Lato-Black.ttf',
    type: 'font/ttf',
  },
};

function serveStaticFiles(metroMiddleware) {
  return async (request, response, next) => {
    const staticFile = STATIC_FILES[request.url.split('?')[0]];
    if (!staticFile) {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', staticFile.type);
    response.end(await readFile(path.join(__dirname, staticFile.file)));
  };
}

function resolveForWeb(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: resolveForWeb,
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {port: 8190, enhanceMiddleware: serveStaticFiles},
});
