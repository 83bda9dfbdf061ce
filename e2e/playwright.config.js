import { findChromium } from '@lingban/dev/findChromium';
import { defineConfig } from '@playwright/test';

// Chromium reads only the last --disable-features, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // These render the hidden address bar of each window, which takes about two CPU-seconds a test.
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These contact other hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

export default defineConfig({
  testMatch: '*.spec.js',
  // The workers load the server, which needs no transpilation.
  build: { external: ['**/domain/src/**', '**/server/src/**'] },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        `--disable-features=${DISABLED_FEATURES.join()}`,
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
});
