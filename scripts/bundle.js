// Builds the release bundle of each platform into build/bundle/<platform>/, compiles it
// to Hermes bytecode, and fails if it contains a development-only module.
const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {
  PLATFORMS,
  PROJECT_ROOT,
  getPackagePath,
  readJson,
  reportCheck,
  resetOutputDirectory,
  runReactNative,
} = require('./project');

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|e2e|bench)\/|node_modules\/react-native-web\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const outputDirectory = resetOutputDirectory(`bundle/${platform}`);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: false,
    // Gradle and Xcode also pass unminified code to hermesc.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  return {bundlePath, sourceMapPath};
}

function compileBytecode(bundlePath) {
  execFileSync(
    getPackagePath(
      'hermes-compiler',
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
}

function findDevelopmentModules(sourceMapPath) {
  const {sources} = readJson(sourceMapPath);
  return sources
    .map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    )
    .filter(modulePath => DEVELOPMENT_PATH_PATTERN.test(modulePath));
}

for (const platform of PLATFORMS) {
  console.log(`Bundling for ${platform}`);
  const {bundlePath, sourceMapPath} = buildBundle(platform);
  compileBytecode(bundlePath);
  reportCheck(
    `The ${platform} bundle contains no development-only module`,
    findDevelopmentModules(sourceMapPath),
  );
}
