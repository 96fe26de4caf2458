import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Drill from 'lucide-react-native/icons/drill';
import { type ReactNode, useState } from 'react';

import type { EquipmentListItem } from '../../domain/equipment/filterEquipment';
import { joinNames } from '../../i18n/joinNames';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { GroupedList } from '../../ui/list/GroupedList';
import { ListRow } from '../../ui/list/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { EquipmentRow } from '../shared/EquipmentRow';

function renderItem(item: EquipmentListItem): ReactNode {
  return <EquipmentRow item={item} onPress={undefined} />;
}

/** One item in full, or a summary of several that opens their list. */
export function MovedItemsCard({ items }: { items: readonly EquipmentListItem[] }): ReactNode {
  const { t } = useLingui();
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstItem] = items;
  const itemCount = items.length;
  if (firstItem && itemCount === 1) {
    return <RowCard>{renderItem(firstItem)}</RowCard>;
  }

  const title = t`${plural(itemCount, { one: '# item', other: '# items' })}`;
  return (
    <>
      <RowCard>
        <ListRow
          leading={<IconTile icon={Drill} tone="warning" />}
          title={title}
          subtitle={joinNames(items.map(({ name }) => name))}
          hasChevron
          onPress={() => setIsListOpen(true)}
        />
      </RowCard>
      {isListOpen && (
        <Sheet title={title} layout="fixed" onClose={() => setIsListOpen(false)}>
          <GroupedList
            sections={[{ key: 'items', items }]}
            getKey={(item) => item.id}
            renderItem={renderItem}
          />
        </Sheet>
      )}
    </>
  );
}
