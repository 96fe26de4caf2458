import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';

import { RowCard } from '../Card';
import type { IconAction } from '../IconButton';
import { IconTile } from '../IconTile';
import { Sheet } from './Sheet';
import { ListRow } from '../list/ListRow';

export type MenuItem = IconAction & { description?: string; isDestructive?: boolean };

type Menu = {
  /** Pass to Screen's `headerAction`. */
  openAction: IconAction;
  /** Render anywhere in the screen. */
  sheet: ReactNode;
};

/** A sheet of actions. Items that are `false` are left out. */
export function useMenu(title: string, items: readonly (MenuItem | false)[]): Menu {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  return {
    openAction: { label: t`More actions`, icon: Ellipsis, onPress: () => setIsOpen(true) },
    sheet: isOpen && (
      <Sheet title={title} onClose={() => setIsOpen(false)}>
        <RowCard>
          {items.map(
            (item, index) =>
              item && (
                <ListRow
                  key={index}
                  title={item.label}
                  titleColor={item.isDestructive ? 'danger' : 'text'}
                  subtitle={item.description}
                  leading={
                    <IconTile icon={item.icon} tone={item.isDestructive ? 'danger' : 'primary'} />
                  }
                  onPress={() => {
                    setIsOpen(false);
                    item.onPress();
                  }}
                />
              ),
          )}
        </RowCard>
      </Sheet>
    ),
  };
}
