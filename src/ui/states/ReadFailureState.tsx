import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

export function ReadFailureState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t`Could not load your records`}
      message={t`The phone’s storage is full or busy. Nothing was changed.`}
      action={{ label: t`Retry`, icon: RotateCw, onPress: onRetry }}
    />
  );
}
