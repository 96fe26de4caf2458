import type { MessageDescriptor } from '@lingui/core';

import type { DateRange } from '../domain/dates';
import type { Formatter } from '../i18n/createFormatter';

/** The first parameter of every function that creates a document. */
export type ExportContext = { formatter: Formatter; businessName: string | null };

/** "Payslip Amina Yusuf Jan 1 – 31, 2027". `subject` defaults to the business name. */
export function createDocumentTitle(
  { formatter: { i18n, formatDateRange }, businessName }: ExportContext,
  label: MessageDescriptor,
  range: DateRange,
  subject = businessName,
): string {
  return [i18n._(label), subject, formatDateRange(range, 'withYear')].filter(Boolean).join(' ');
}
