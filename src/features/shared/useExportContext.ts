import { msg } from '@lingui/core/macro';

import { useSettings } from './SettingsProvider';
import type { ExportContext } from '../../exports/exportContext';
import { useFormatter } from '../../i18n/FormatterProvider';

export const EXPORT_FAILURE_MESSAGE = msg`Could not export — storage full or busy`;

export function useExportContext(): ExportContext {
  return { formatter: useFormatter(), businessName: useSettings().businessName };
}
