import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DeletableRow } from './DeletableRow';
import { renderComponent } from '../../../test/support/renderComponent';

// With every view at pageX 0, Swipeable measures its action as wide as the row.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  measure: () => ({ pageX: 0 }),
}));

function getGesture(handlerName) {
  const gestures = screen.UNSAFE_getAllByType(GestureDetector).map(({ props }) => props.gesture);
  return gestures.find((gesture) => gesture.handlerName === handlerName);
}

async function swipeRow(translationX) {
  const onDelete = jest.fn();
  renderComponent(<DeletableRow title="Amina" onPress={jest.fn()} onDelete={onDelete} />);
  fireEvent(screen.getByText('Amina'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  const { onStart, onEnd } = getGesture('PanGestureHandler').handlers;
  await act(async () => {
    onStart();
    onEnd({ translationX, velocityX: 0 });
    await jest.advanceTimersByTimeAsync(1000);
  });
  return onDelete;
}

beforeAll(() => jest.useFakeTimers());

describe('DeletableRow', () => {
  it.each([
    [1, -120],
    [0, -60],
    [0, 120],
  ])('calls onDelete %i times after a drag of %i points', async (expectedCount, translationX) => {
    const onDelete = await swipeRow(translationX);

    expect(onDelete).toHaveBeenCalledTimes(expectedCount);
  });

  it('disables the tap gesture that would cancel presses after a swipe', async () => {
    await swipeRow(-120);

    expect(getGesture('TapGestureHandler').config.enabled).toBe(false);
  });
});
