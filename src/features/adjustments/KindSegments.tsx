import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ADJUSTMENT_KINDS, type AdjustmentKind } from '../../domain/records';
import { ADJUSTMENT_KIND_LABELS } from '../../i18n/labels';
import { SegmentedControl } from '../../ui/SegmentedControl';

type KindSegmentsProps = {
  kinds?: readonly AdjustmentKind[];
  value: AdjustmentKind;
  onChange: (kind: AdjustmentKind) => void;
};

export function KindSegments({ kinds = ADJUSTMENT_KINDS, ...props }: KindSegmentsProps): ReactNode {
  const { t } = useLingui();
  const options = kinds.map((kind) => ({ value: kind, label: t(ADJUSTMENT_KIND_LABELS[kind]) }));
  return <SegmentedControl {...props} options={options} />;
}
