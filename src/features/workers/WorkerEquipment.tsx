import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { EquipmentListItem } from '../../domain/equipment/filterEquipment';
import { useFormatter } from '../../i18n/FormatterProvider';
import { RowCard } from '../../ui/Card';
import { Section } from '../../ui/list/SectionHeader';
import { EquipmentRow } from '../shared/EquipmentRow';

const MAX_INLINE_ITEMS = 3;

type WorkerEquipmentProps = { workerId: string; items: readonly EquipmentListItem[] };

export function WorkerEquipment({ workerId, items }: WorkerEquipmentProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { compareText } = useFormatter();
  const itemCount = items.length;
  if (itemCount === 0) {
    return null;
  }
  const showAllAction = {
    label: t`Show all`,
    onPress: () => navigation.navigate('Equipment', { workerId }),
  };
  return (
    <Section
      title={t`Equipment`}
      value={t`${plural(itemCount, { one: '# item', other: '# items' })}`}
      action={itemCount > MAX_INLINE_ITEMS ? showAllAction : undefined}
    >
      <RowCard>
        {[...items]
          .sort((first, second) => compareText(first.name, second.name))
          .slice(0, MAX_INLINE_ITEMS)
          .map((item) => (
            <EquipmentRow key={item.id} item={item} detail={null} />
          ))}
      </RowCard>
    </Section>
  );
}
