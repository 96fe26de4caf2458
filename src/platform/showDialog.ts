import { Alert, type AlertButton } from 'react-native';

import type { DialogOptions } from '../services/dialogs';

export function showDialog<Value>({
  title,
  message,
  actions,
  cancelLabel,
}: DialogOptions<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const cancel = (): void => resolve(null);
    const buttons = actions.map(({ label, value, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    Alert.alert(
      title,
      message,
      [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...buttons],
      {
        cancelable: true,
        onDismiss: cancel,
      },
    );
  });
}
