import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const PREVIEW_PORT = 8090;
// PREVIEW_URL names a preview that is already running, such as the one from `npm run dev`.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { deviceScaleFactor: 1.5 },
    },
    { name: 'bench', testDir: 'e2e/bench', timeout: 1_800_000 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview -- --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
