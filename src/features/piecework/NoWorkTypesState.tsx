import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/states/EmptyState';
import { ENTRY_ICONS } from '../shared/entryIcons';

export function NoWorkTypesState(): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...ENTRY_ICONS.piecework}
      title={t`No work types`}
      message={t`A work type is a job with a price per unit, such as brick laying per m².`}
      action={{
        label: t`Add work type`,
        icon: Plus,
        onPress: () => navigation.navigate('WorkTypeForm', {}),
      }}
    />
  );
}
