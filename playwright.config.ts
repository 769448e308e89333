import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/stack/chromium';
import {e2ePreviewPort, e2eReadinessPort} from './dev/stack/e2eSettings';

/** Set PREVIEW_URL to test against a running `npm run dev` instead of a new stack. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  testMatch: ['**/*.spec.ts', '**/*.screens.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky, and still needs a fix.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${e2ePreviewPort}`,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'node --import tsx dev/startE2e.ts',
        port: e2eReadinessPort,
        timeout: 900_000,
        gracefulShutdown: {signal: 'SIGTERM', timeout: 20_000},
      },
});
