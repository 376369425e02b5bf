const {existsSync} = require('node:fs');
const path = require('node:path');
const {defineConfig} = require('@playwright/test');

const ORIGIN = 'http://127.0.0.1:8190';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error('No Chromium on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  // Toasts and transitions run on real time, so a stalled CI machine can miss one.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: {timeout: 20_000},
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: 'captureScreenshots.ts'},
    {name: 'profile', testMatch: 'profileScreens.ts'},
  ],
  use: {
    baseURL: ORIGIN,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Phones do not hint fonts, and hinting changes the width of text.
      args: ['--font-render-hinting=none'],
    },
  },
  webServer: {
    command: 'npm run dev',
    url: `${ORIGIN}/dev/index.bundle?platform=web`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
