// Checks autolinking, codegen and the dependencies' permissions without a platform SDK.
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');
const {
  PLATFORMS,
  PROJECT_ROOT,
  getPackagePath,
  readJson,
  reportCheck,
  resetOutputDirectory,
  runReactNative,
} = require('./project');

const CODEGEN_DIRECTORIES = {
  android: 'android/app/build/generated',
  ios: 'build/generated/ios',
};
const PERMISSION_PATTERN = /<uses-permission[^>]*>/g;

function listFiles(directory) {
  return fs
    .readdirSync(directory, {recursive: true})
    .map(relativePath => path.join(directory, relativePath));
}

/** Inspects the package's files, so that the result is independent of autolinking. */
function hasNativeCode(packageName) {
  return fs
    .readdirSync(getPackagePath(packageName))
    .some(name => name === 'android' || name.endsWith('.podspec'));
}

function findAutolinkingErrors(packageNames, linkedPackages, platform) {
  return packageNames
    .filter(packageName => !linkedPackages[packageName]?.platforms[platform])
    .map(packageName => `${packageName} is missing from react-native config`);
}

function findCodegenErrors(packageNames, generatedDirectory) {
  const fileNames = listFiles(generatedDirectory).map(filePath =>
    path.basename(filePath),
  );
  return packageNames
    .filter(packageName => {
      const {codegenConfig} = readJson(
        getPackagePath(packageName, 'package.json'),
      );
      return codegenConfig && !fileNames.includes(`${codegenConfig.name}.h`);
    })
    .map(packageName => `${packageName} has no generated header`);
}

function isReleaseManifest(filePath) {
  const sourceSet = path.basename(path.dirname(filePath));
  return /AndroidManifest\w*\.xml$/.test(filePath) && sourceSet !== 'debug';
}

function findPermissionErrors(linkedPackages) {
  const sourceDirectories = Object.values(linkedPackages).flatMap(
    ({platforms}) => platforms.android?.sourceDir ?? [],
  );
  return [getPackagePath('react-native', 'ReactAndroid'), ...sourceDirectories]
    .flatMap(listFiles)
    .filter(isReleaseManifest)
    .flatMap(manifestPath => {
      const elements =
        fs.readFileSync(manifestPath, 'utf8').match(PERMISSION_PATTERN) ?? [];
      return elements.map(
        element =>
          `${path.relative(PROJECT_ROOT, manifestPath)} declares ${element}`,
      );
    });
}

const nativePackageNames = Object.keys(dependencies).filter(
  packageName => packageName !== 'react-native' && hasNativeCode(packageName),
);
const config = JSON.parse(runReactNative('config'));
const outputDirectory = resetOutputDirectory('codegen');
runReactNative('codegen', {platform: 'all', outputPath: outputDirectory});

for (const platform of PLATFORMS) {
  const scope = `${nativePackageNames.length} packages on ${platform}`;
  reportCheck(
    `Autolinking of ${scope}`,
    findAutolinkingErrors(nativePackageNames, config.dependencies, platform),
  );
  reportCheck(
    `Codegen of ${scope}`,
    findCodegenErrors(
      nativePackageNames,
      path.join(outputDirectory, CODEGEN_DIRECTORIES[platform]),
    ),
  );
}
reportCheck(
  'No dependency declares an Android permission',
  findPermissionErrors(config.dependencies),
);
