import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import type { Action } from './TextButton';
import { createThemedStyles, RADII } from './theme';
import { Touchable } from './Touchable';

type StepAction = Action & { isDisabled?: boolean };

export type StepActions = { previous: StepAction; next: StepAction };

type StepperProps = StepActions & { label: string; onPressLabel?: () => void };

export function Stepper({ label, previous, next, onPressLabel }: StepperProps): ReactNode {
  const styles = useStyles();
  const text = (
    <Text variant="bodyStrong" align="center" aria-live="polite">
      {label}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton {...previous} icon={ChevronLeft} size={22} />
      {onPressLabel ? (
        <Touchable label={label} onPress={onPressLabel} style={styles.label}>
          {text}
        </Touchable>
      ) : (
        <View style={styles.label}>{text}</View>
      )}
      <IconButton {...next} icon={ChevronRight} size={22} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  label: { flex: 1, justifyContent: 'center' },
}));
