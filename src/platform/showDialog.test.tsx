import { NativeModules, Platform } from 'react-native';

import { showDialog } from './showDialog';

// React Native's Alert runs. Only the native modules that draw the dialog are replaced.
const showAlert = jest.fn();
NativeModules.DialogManagerAndroid = {
  showAlert,
  getConstants: () => ({
    buttonClicked: 'buttonClicked',
    dismissed: 'dismissed',
    buttonPositive: 'buttonPositive',
    buttonNegative: 'buttonNegative',
    buttonNeutral: 'buttonNeutral',
  }),
};
const { alertWithArgs } = NativeModules.AlertManager;

const pressButton = Platform.select({
  ios(label) {
    const [{ buttons }, onPress] = alertWithArgs.mock.lastCall;
    onPress(buttons.findIndex((button, index) => button[index] === label));
  },
  android(label) {
    const [config, , onAction] = showAlert.mock.lastCall;
    const buttonKey = Object.keys(config).find((key) => config[key] === label);
    onAction('buttonClicked', buttonKey);
  },
});

const OPTIONS = {
  title: 'Remove Amina?',
  cancelLabel: 'Cancel',
  actions: [
    { label: 'Archive', value: 'archive' },
    { label: 'Delete', value: 'delete', isDestructive: true },
  ],
};

describe('showDialog', () => {
  it.each([
    ['Archive', 'archive'],
    ['Delete', 'delete'],
    ['Cancel', null],
  ])('resolves a press of %s to %s', async (label, expectedValue) => {
    const answer = showDialog(OPTIONS);

    pressButton(label);

    expect(await answer).toBe(expectedValue);
  });

  if (Platform.OS === 'android') {
    it('resolves to null when the dialog is dismissed', async () => {
      const answer = showDialog(OPTIONS);
      const [, , onAction] = showAlert.mock.lastCall;

      onAction('dismissed');

      expect(await answer).toBeNull();
    });
  } else {
    it('marks the cancel button and the destructive button', () => {
      void showDialog(OPTIONS);

      expect(alertWithArgs.mock.lastCall[0]).toMatchObject({
        cancelButtonKey: '0',
        destructiveButtonKey: '2',
      });
    });
  }
});
