import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

export function NoMatchState({
  query,
  onClear,
}: {
  query: string;
  onClear: () => void;
}): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t`No match for “${query}”`}
      action={{ label: t`Clear search`, variant: 'secondary', onPress: onClear }}
    />
  );
}
