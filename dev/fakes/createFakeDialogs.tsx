import { type ComponentType, type ReactNode, useSyncExternalStore } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import type { DialogOptions, ShowDialog } from '../../src/services/dialogs';
import { Button, type ButtonProps } from '../../src/ui/Button';
import { Text } from '../../src/ui/Text';
import { type Action, TextButton } from '../../src/ui/TextButton';
import { createThemedStyles, RADII, SPACING } from '../../src/ui/theme';

type OpenDialog = { title: string; message?: string; buttons: ButtonProps[]; cancelAction: Action };

/** Stands in for the system alert. Render `DialogHost` beside the app. */
export function createFakeDialogs(): { showDialog: ShowDialog; DialogHost: ComponentType } {
  let openDialog: OpenDialog | null = null;
  const listeners = new Set<() => void>();

  function setOpenDialog(dialog: OpenDialog | null): void {
    openDialog = dialog;
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function showDialog<Value>({
    title,
    message,
    actions,
    cancelLabel,
  }: DialogOptions<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      function closeDialog(value: Value | null): void {
        setOpenDialog(null);
        resolve(value);
      }
      setOpenDialog({
        title,
        message,
        buttons: actions.map(({ label, value, isDestructive }) => ({
          label,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: () => closeDialog(value),
        })),
        cancelAction: { label: cancelLabel, onPress: () => closeDialog(null) },
      });
    });
  }

  function DialogHost(): ReactNode {
    const styles = useStyles();
    const dialog = useSyncExternalStore(subscribe, () => openDialog);
    return (
      dialog && (
        <Modal transparent onRequestClose={dialog.cancelAction.onPress}>
          <ScrollView contentContainerStyle={styles.scrim}>
            <View style={styles.dialog}>
              <Text role="heading" variant="heading">
                {dialog.title}
              </Text>
              <Text color="textMuted" style={styles.message}>
                {dialog.message}
              </Text>
              {dialog.buttons.map((button) => (
                <Button key={button.label} {...button} />
              ))}
              <TextButton {...dialog.cancelAction} />
            </View>
          </ScrollView>
        </Modal>
      )
    );
  }

  return { showDialog, DialogHost };
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADII.summaryCard,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: SPACING.sm },
}));
