import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTextWidth } from '../../ui/useTextWidth';

// Between these text widths the menu has two columns, each too narrow for an icon beside a word.
const STACKED_TEXT_WIDTHS = { minimum: 290, maximum: 370 };

export type MenuTileProps = Omit<IconTileProps, 'size'> & {
  title: string;
  caption: string | null;
  onPress: () => void;
};

export function MenuTile({ icon, tone, title, caption, onPress }: MenuTileProps): ReactNode {
  const styles = useStyles();
  const textWidth = useTextWidth();
  const isStacked =
    textWidth > STACKED_TEXT_WIDTHS.minimum && textWidth < STACKED_TEXT_WIDTHS.maximum;
  return (
    <Touchable
      label={caption ? `${title}, ${caption}` : title}
      onPress={onPress}
      style={[styles.tile, !isStacked && styles.row]}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {caption !== null && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    gap: 10,
    minHeight: 68,
    padding: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
}));
