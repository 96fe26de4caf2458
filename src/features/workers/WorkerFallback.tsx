import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentProps, ReactNode } from 'react';

import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';
import { QueryFallback } from '../shared/QueryFallback';

/** Extends QueryFallback to a null result: undoing an import can delete the worker on screen. */
export function WorkerFallback({
  query,
  ...headerOptions
}: ComponentProps<typeof QueryFallback>): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  if (query.data === undefined) {
    return <QueryFallback {...headerOptions} query={query} />;
  }
  return (
    <Screen {...headerOptions}>
      <EmptyState
        icon={UserX}
        tone="neutral"
        title={t`Worker deleted`}
        action={{ label: t`Back`, variant: 'secondary', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
