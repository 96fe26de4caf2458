import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '../Card';
import { IconTile, type IconTileProps } from '../IconTile';
import { ListRow } from '../list/ListRow';
import { Text } from '../Text';

type ResultCardProps = Omit<IconTileProps, 'size'> & {
  title: string;
  subtitle?: string | null;
  value: string | null;
};

/** The figure that a form computes while the user types. A null `value` cannot be computed yet. */
export function ResultCard({ icon, tone, title, subtitle, value }: ResultCardProps): ReactNode {
  return (
    <View accessible aria-label={[title, value, subtitle].filter(Boolean).join(', ')}>
      <RowCard>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          trailing={
            <Text
              variant="heading"
              color={value === null ? 'textMuted' : 'text'}
              align="end"
              isTabular
            >
              {value ?? '–'}
            </Text>
          }
        />
      </RowCard>
    </View>
  );
}
