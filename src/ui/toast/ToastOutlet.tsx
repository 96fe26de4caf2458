import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useContext } from 'react';

import { FadeInView } from '../FadeInView';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { CONTROL_HEIGHT, createThemedStyles, RADII, SPACING } from '../theme';
import { ToastContext, useSetToast } from './ToastProvider';

/** Every screen has an outlet, so the toast clears that screen's footer and floating button. */
export function ToastOutlet(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const setToast = useSetToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }
  const { message, isError, action } = toast;
  return (
    <FadeInView style={styles.toast}>
      {isError && <Icon icon={CircleAlert} color="summaryCardDanger" />}
      <Text color="onToast" style={styles.message}>
        {message}
      </Text>
      {action ? (
        <TextButton
          label={action.label}
          color="accent"
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        />
      ) : (
        <TextButton label={t`OK`} color="accent" onPress={() => setToast(null)} />
      )}
    </FadeInView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
  },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: SPACING.md },
}));
