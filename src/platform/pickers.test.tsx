import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker, TimePicker } from './pickers';
import { renderComponent } from '../../test/support/renderComponent';
import { LockOverlayContext } from '../ui/sheet/LockOverlayContext';

// The library's JavaScript runs. Only the native modules of its Android dialogs are replaced.
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const pickerModule = {
    open: (options) => mockDialog.open(options),
    dismiss: () => mockDialog.dismiss(),
  };
  return {
    ...registry,
    getEnforcing: (name) =>
      /^RNC.*Picker$/.test(name) ? pickerModule : registry.getEnforcing(name),
  };
});

const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
let dialogResult;

const nativePicker = Platform.select({
  ios: {
    getValue: () => new Date(screen.getByTestId('nativePicker').props.date),
    async confirmValue(date) {
      const nativeEvent = { timestamp: date.getTime() };
      fireEvent(screen.getByTestId('nativePicker'), 'change', { nativeEvent });
      fireEvent.press(screen.getByLabelText('Done'));
    },
    cancel: async () => fireEvent.press(screen.getByLabelText('Close')),
  },
  android: {
    getValue: () => new Date(mockDialog.open.mock.lastCall[0].value),
    confirmValue: (date) =>
      act(async () => dialogResult.resolve({ action: 'dateSetAction', timestamp: date.getTime() })),
    cancel: () => act(async () => dialogResult.resolve({ action: 'dismissedAction' })),
  },
});

beforeEach(() => {
  jest.clearAllMocks();
  mockDialog.open.mockImplementation(
    () => new Promise((resolve, reject) => (dialogResult = { resolve, reject })),
  );
});

describe('DatePicker', () => {
  const picker = <DatePicker title="Date" value="2027-01-15" {...callbacks} />;

  it('opens at local noon of its value', () => {
    renderComponent(picker);

    expect(nativePicker.getValue()).toEqual(new Date(2027, 0, 15, 12));
  });

  it.each([0, 23])('confirms the local date of a result at hour %i', async (hour) => {
    renderComponent(picker);

    await nativePicker.confirmValue(new Date(2026, 11, 31, hour));

    expect(callbacks.onConfirm.mock.calls).toEqual([['2026-12-31']]);
  });

  it('calls onCancel when it is dismissed', async () => {
    renderComponent(picker);

    await nativePicker.cancel();

    expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    it('calls onCancel when the dialog fails to open', async () => {
      renderComponent(picker);

      await act(async () => dialogResult.reject(new Error('E_NO_ACTIVITY')));

      expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
    });

    it('dismisses the dialog when the app locks', () => {
      renderComponent(
        <LockOverlayContext value={{ isLocked: false }}>{picker}</LockOverlayContext>,
      );

      screen.rerender(<LockOverlayContext value={{ isLocked: true }}>{picker}</LockOverlayContext>);

      expect(mockDialog.dismiss).toHaveBeenCalledTimes(1);
    });
  }
});

describe('TimePicker', () => {
  const picker = <TimePicker title="Start" value={150} {...callbacks} />;

  it('opens at the local time of its value', () => {
    renderComponent(picker);

    expect(nativePicker.getValue().toTimeString()).toMatch(/^02:30/);
  });

  it('confirms the minutes from midnight', async () => {
    renderComponent(picker);

    await nativePicker.confirmValue(new Date(2025, 5, 15, 23, 45));

    expect(callbacks.onConfirm.mock.calls).toEqual([[1425]]);
  });
});
