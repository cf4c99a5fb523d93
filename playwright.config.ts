import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const PREVIEW_HOST = '127.0.0.1';
const PREVIEW_PORT = 4173;
const baseURL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

export default defineConfig({
  outputDir: 'artifacts/playwright',
  fullyParallel: true,
  timeout: 120_000,
  reporter: 'dot',
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Bogota',
    // Phones do not hint fonts, and hinting changes the width of text.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'bench', testDir: 'bench', timeout: 300_000 },
  ],
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host ${PREVIEW_HOST} --port ${PREVIEW_PORT}`,
    url: baseURL,
  },
});
