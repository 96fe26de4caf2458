import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createThemedStyles } from './theme';

/** Draws the state only: the row or control around it has the checkbox role. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
