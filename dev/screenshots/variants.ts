import type { Page } from 'playwright-core';

import { PHONE_SIZE } from '../automation/launchPreview';

type Variant = {
  colorScheme?: 'light' | 'dark';
  size?: typeof PHONE_SIZE;
  language?: string;
  fontScale?: number;
};

export const VARIANTS: Record<string, Variant> = {
  light: {},
  dark: { colorScheme: 'dark' },
  'german-320': { language: 'de-DE', size: { width: 320, height: 693 } },
  russian: { language: 'ru-RU' },
  hindi: { language: 'hi-IN' },
  'text-200': { fontScale: 2 },
};

export async function applyVariant(
  page: Page,
  { colorScheme = 'light', size = PHONE_SIZE, language = 'en-US', fontScale = 1 }: Variant,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  await page.evaluate((language) => window.preview.services.setDeviceLanguage(language), language);
  await page.evaluate((fontScale) => window.preview.setFontScale(fontScale), fontScale);
}
