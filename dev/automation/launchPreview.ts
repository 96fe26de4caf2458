import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

import { type AppDriver, type AppOptions, createAppDriver, DEFAULT_TIME } from './createAppDriver';
import { startPreviewServer } from './startPreviewServer';

export const PHONE_SIZE = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, bottom: 22 };

export type Preview = {
  openApp: (options?: AppOptions) => Promise<AppDriver>;
  stop: () => Promise<void>;
};

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

/** Starts the dev server and Chromium. Each `openApp` is a separate phone with its own storage. */
export async function launchPreview(): Promise<Preview> {
  const server = await startPreviewServer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  return {
    async openApp({ data = 'sample', now = DEFAULT_TIME } = {}) {
      const context = await browser.newContext({
        viewport: PHONE_SIZE,
        deviceScaleFactor: 2,
        locale: 'en-US',
        timezoneId: 'UTC',
        reducedMotion: 'reduce',
      });
      // Disconnects Fast Refresh, which would react to files written during the run.
      await context.routeWebSocket(/\/hot/, () => {});
      const page = await context.newPage();
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      const app = createAppDriver(page, server.url);
      await page.goto(
        `${server.url}/preview.html?${new URLSearchParams({ data, now, bare: '' })}`,
        { timeout: 120_000 },
      );
      await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
      return app;
    },
    async stop() {
      await browser.close();
      server.stop();
    },
  };
}
