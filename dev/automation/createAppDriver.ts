import type { Locator, Page } from 'playwright-core';

import { createLabelPattern } from './createLabelPattern';
import type { DataSetName } from '../seed/dataSets';

export const DEFAULT_TIME = '2027-01-15T17:30:00Z';

export type AppOptions = { data?: DataSetName; now?: string };

type Label = string | RegExp;

/** Operates the preview as a user does. */
export type AppDriver = {
  page: Page;
  /** Console errors, uncaught exceptions and requests to any other host. */
  problems: string[];
  /** Presses each control in turn. */
  press: (...labels: Label[]) => Promise<void>;
  fill: (label: Label, text: string) => Promise<void>;
  /** `date` is `YYYY-MM-DD`. */
  pickDate: (label: Label, date: string) => Promise<void>;
  /** `time` is `HH:MM`. */
  pickTime: (label: Label, time: string) => Promise<void>;
  /** Drags a row toward the start edge and keeps the pointer down. */
  dragRow: (label: Label, distance: number) => Promise<void>;
  waitForText: (text: Label) => Promise<void>;
  /** Fails each device operation that matches, such as `/sqlite.execute insert/`. */
  failOperations: (pattern: RegExp) => Promise<void>;
  /** Launches the app again with new data and new fakes, without reloading the page. */
  relaunch: (options: AppOptions) => Promise<void>;
  close: () => Promise<void>;
};

function recordProblems(page: Page, serverUrl: string): string[] {
  const problems: string[] = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));
  page.context().on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== serverUrl) {
      problems.push(`Request to ${request.url()}`);
    }
  });
  return problems;
}

export function createAppDriver(page: Page, serverUrl: string): AppDriver {
  function findControl(label: Label, selector = '[tabindex]'): Locator {
    // The topmost modal, which comes last in the document, covers everything before it.
    const topLayer = page.locator('#root, [aria-modal="true"]').last();
    return topLayer
      .getByLabel(createLabelPattern(label))
      .and(page.locator(selector))
      .filter({ visible: true })
      .first();
  }

  const fill = (label: Label, text: string): Promise<void> =>
    findControl(label, 'input, textarea').fill(text);

  async function press(...labels: Label[]): Promise<void> {
    for (const label of labels) {
      await findControl(label).click();
      await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
    }
  }

  async function pickValue(label: Label, inputLabel: string, text: string): Promise<void> {
    await press(label);
    await fill(inputLabel, text);
    await press('Done');
  }

  return {
    page,
    problems: recordProblems(page, serverUrl),
    press,
    fill,
    pickDate: (label, date) => pickValue(label, 'YYYY-MM-DD', date),
    pickTime: (label, time) => pickValue(label, 'HH:MM', time),
    async dragRow(label, distance) {
      const { x, y } = await findControl(label).evaluate(
        (row) => row.getBoundingClientRect().toJSON() as DOMRect,
      );
      await page.mouse.move(x + 250, y + 30);
      await page.mouse.down();
      await page.mouse.move(x + 250 - distance, y + 30, { steps: 10 });
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    failOperations: (pattern) =>
      page.evaluate(
        (pattern) =>
          window.preview.services.faults.failWhen((operation) => pattern.test(operation)),
        pattern,
      ),
    async relaunch({ data = 'sample', now = DEFAULT_TIME }) {
      await page.mouse.up();
      await page.evaluate((options) => window.preview.relaunch(options), { data, now });
      await page.getByRole('heading').first().waitFor();
    },
    close: () => page.context().close(),
  };
}
