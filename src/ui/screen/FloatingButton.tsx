import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import type { Action } from '../TextButton';
import { createThemedStyles } from '../theme';
import { Touchable } from '../Touchable';

export const FLOATING_BUTTON_SIZE = 58;

export function FloatingButton({ label, onPress }: Action): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={useStyles().button}>
      <Icon icon={Plus} color="onPrimary" size={26} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 14px #0C3B2E47',
  },
}));
