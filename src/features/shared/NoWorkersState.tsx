import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '../../ui/states/EmptyState';

export function NoWorkersState({
  title,
  secondaryAction,
}: Partial<Pick<EmptyStateProps, 'title' | 'secondaryAction'>>): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Users}
      title={title ?? t`No active workers`}
      message={t`Add a worker to start logging work and pay.`}
      action={{
        label: t`Add worker`,
        icon: UserPlus,
        onPress: () => navigation.navigate('WorkerForm', {}),
      }}
      secondaryAction={secondaryAction}
    />
  );
}
