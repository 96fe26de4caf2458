import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { estimateTextWidth } from './estimateTextWidth';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { createThemedStyles, RADII, SPACING } from './theme';

// The gutters, the padding and the icon.
const NON_TEXT_WIDTH = 70;

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isLabelTooWide = estimateTextWidth([label], 'body') * fontScale > width - NON_TEXT_WIDTH;
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLabelTooWide ? t`Search` : label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          label={t`Clear`}
          icon={X}
          color="textMuted"
          size={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
