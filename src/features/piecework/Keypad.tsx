import { useLingui } from '@lingui/react/macro';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsCompact } from './useIsCompact';
import { DECIMAL_KEY } from '../../domain/piecework/keypadInput';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const DELETE_KEY = 'delete';

const REGULAR_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', DELETE_KEY],
];
const COMPACT_ROWS = [
  ['1', '2', '3', DELETE_KEY],
  ['4', '5', '6', DECIMAL_KEY],
  ['7', '8', '9', '0'],
];

// The space between keys belongs to their touch targets, so no press on the keypad is lost.
const KEY_INSET = 3;

type KeypadProps = { onAppend: (key: string) => void; onDelete: () => void };

export function Keypad({ onAppend, onDelete }: KeypadProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { separators } = useFormatter();
  const { playHaptic } = useServices();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const fitsHeading = TYPOGRAPHY.heading.lineHeight * fontScale <= MIN_TOUCH_SIZE;

  function renderKey(key: string): ReactNode {
    const text = key === DECIMAL_KEY ? separators.decimal : key;
    return (
      <Touchable
        key={key}
        label={key === DELETE_KEY ? t`Delete last digit` : text}
        onPressIn={() => playHaptic('selection')}
        onPress={() => (key === DELETE_KEY ? onDelete() : onAppend(key))}
        style={[styles.target, !isCompact && styles.regularTarget]}
      >
        <View style={styles.key}>
          {key === DELETE_KEY ? (
            <Icon icon={Delete} size={24} />
          ) : (
            <Text variant={fitsHeading ? 'heading' : 'bodyStrong'}>{text}</Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {(isCompact ? COMPACT_ROWS : REGULAR_ROWS).map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { marginHorizontal: -KEY_INSET, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row' },
  target: { flex: 1, minHeight: 48, padding: KEY_INSET },
  regularTarget: { minHeight: 54 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
}));
