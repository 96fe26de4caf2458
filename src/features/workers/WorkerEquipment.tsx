import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Equipment, Worker } from '../../domain/records';
import { RowCard } from '../../ui/Card';
import { Section } from '../../ui/list/SectionHeader';
import { EquipmentRow } from '../shared/EquipmentRow';
import { useEquipmentListItems } from '../shared/useEquipmentListItems';

const MAX_INLINE_ITEMS = 3;

type WorkerEquipmentProps = { worker: Worker; items: readonly Equipment[] };

export function WorkerEquipment({ worker, items }: WorkerEquipmentProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const listItems = useEquipmentListItems(items, [worker]);
  const itemCount = items.length;
  if (itemCount === 0) {
    return null;
  }
  const showAllAction = {
    label: t`Show all`,
    onPress: () => navigation.navigate('Equipment', { workerId: worker.id }),
  };
  return (
    <Section
      title={t`Equipment`}
      value={t`${plural(itemCount, { one: '# item', other: '# items' })}`}
      action={itemCount > MAX_INLINE_ITEMS ? showAllAction : undefined}
    >
      <RowCard>
        {listItems.slice(0, MAX_INLINE_ITEMS).map((item) => (
          <EquipmentRow key={item.id} item={item} detail={null} />
        ))}
      </RowCard>
    </Section>
  );
}
