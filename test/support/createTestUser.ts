import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createLabelPattern } from '../../dev/automation/createLabelPattern';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];
// Captured before a test can install fake timers.
const setRealTimeout = setTimeout;

function findEnclosingModal(element) {
  return element === null || element.type === 'Modal'
    ? element
    : findEnclosingModal(element.parent);
}

/** Finds the first element with `label` that a user can reach: an open modal covers the rest. */
function findReachable(label, predicate) {
  return waitFor(() => {
    const topModal = screen.UNSAFE_root.findAll(({ type }) => type === 'Modal').at(-1) ?? null;
    const element = screen
      .queryAllByLabelText(createLabelPattern(label))
      .find((element) => predicate(element) && findEnclosingModal(element) === topModal);
    if (!element) {
      const labels = screen
        .queryAllByLabelText(/./)
        .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
      throw new Error(`No reachable control matches ${label}. Labels:\n${labels.join('\n')}`);
    }
    return element;
  });
}

export function createTestUser(services) {
  const findControl = (label) =>
    findReachable(label, ({ props }) => CONTROL_ROLES.includes(props.role));

  const user = {
    services,
    /** Counts presses, and taps that focus a text field. */
    tapCount: 0,

    /** Flushes renders and queries until no more SQL statements run. */
    async waitUntilIdle() {
      let statementCount;
      do {
        statementCount = services.sqlite.statementLog.length;
        await act(() => new Promise((resolve) => setRealTimeout(() => setRealTimeout(resolve))));
      } while (statementCount !== services.sqlite.statementLog.length);
    },

    /** Presses each control in turn. A string matches a label, or its part before a comma. */
    async press(...labels) {
      for (const label of labels) {
        fireEvent.press(await findControl(label));
        user.tapCount++;
        await user.waitUntilIdle();
      }
    },

    /** Replaces the text of a field, then leaves the field. */
    async fill(label, text) {
      const input = await findReachable(label, ({ type }) => type === 'TextInput');
      user.tapCount += input.props.autoFocus ? 0 : 1;
      fireEvent.changeText(input, text);
      if (input.props.onBlur) {
        fireEvent(input, 'blur');
      }
      await user.waitUntilIdle();
    },

    /** `date` is `YYYY-MM-DD`. */
    async pickDate(label, date) {
      await user.press(label);
      await user.fill('YYYY-MM-DD', date);
      await user.press('Done');
    },

    /** `time` is `HH:MM`. */
    async pickTime(label, time) {
      await user.press(label);
      await user.fill('HH:MM', time);
      await user.press('Done');
    },

    /** Uses the accessibility action that accompanies the swipe. */
    async deleteRow(label) {
      fireEvent(await findControl(label), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      });
      await user.waitUntilIdle();
    },
  };
  return user;
}
