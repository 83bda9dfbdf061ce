import { findChromium } from '@lingban/dev/findChromium';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.spec.js',
  // The workers load the server, which needs no transpilation.
  build: { external: ['**/domain/src/**', '**/server/src/**'] },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
});
