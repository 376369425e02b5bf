const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function getPackagePath(packageName, ...segments) {
  return path.join(PROJECT_ROOT, 'node_modules', packageName, ...segments);
}

/** Empties or creates `build/<name>` and returns its absolute path. */
function resetOutputDirectory(name) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', name);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});
  return outputDirectory;
}

/**
 * Runs `react-native <command>` with each entry of `options` as `--name value`.
 * Returns its stdout, and throws on a non-zero exit code.
 */
function runReactNative(command, options = {}) {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  return execFileSync(
    process.execPath,
    [getPackagePath('react-native', 'cli.js'), command, ...args],
    {cwd: PROJECT_ROOT, encoding: 'utf8'},
  );
}

/** Prints the result of a check, and sets exit code 1 if `errors` is not empty. */
function reportCheck(title, errors) {
  if (errors.length === 0) {
    console.log(`PASS ${title}`);
    return;
  }
  console.error([`FAIL ${title}`, ...errors].join('\n  '));
  process.exitCode = 1;
}

module.exports = {
  PLATFORMS,
  PROJECT_ROOT,
  getPackagePath,
  readJson,
  reportCheck,
  resetOutputDirectory,
  runReactNative,
};
