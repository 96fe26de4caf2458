import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={Check} color="primary" />}
    />
  );
}
