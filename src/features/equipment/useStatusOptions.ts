import { useLingui } from '@lingui/react/macro';

import { EQUIPMENT_STATUSES, type EquipmentStatus } from '../../domain/records';
import { EQUIPMENT_STATUS_LABELS } from '../../i18n/labels';
import type { Option } from '../../ui/SegmentedControl';

export function useStatusOptions(): Option<EquipmentStatus>[] {
  const { t } = useLingui();
  return EQUIPMENT_STATUSES.map((value) => ({ value, label: t(EQUIPMENT_STATUS_LABELS[value]) }));
}
