import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Language, PeriodType } from '../../domain/settings';

/** Never translated: users must find their language whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  ru: 'Русский',
  uk: 'Українська',
  hi: 'हिन्दी',
};

export const PERIOD_TYPE_LABELS: Record<PeriodType, MessageDescriptor> = {
  weekly: msg({ message: 'Weekly', context: 'pay period' }),
  biweekly: msg({ message: 'Every two weeks', context: 'pay period' }),
  semiMonthly: msg({ message: 'Twice a month', context: 'pay period' }),
  monthly: msg({ message: 'Monthly', context: 'pay period' }),
};
