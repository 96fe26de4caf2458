import { act, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { DeletableRow } from './DeletableRow';
import { renderComponent } from '../../../test/support/renderComponent';

async function swipeRow(translationX, finalState = State.END) {
  const onDelete = jest.fn();
  renderComponent(<DeletableRow title="Amina" onPress={jest.fn()} onDelete={onDelete} />);
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  await act(async () => {
    fireGestureHandler(gesture, [
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]);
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

  it('does not call onDelete when the system cancels the drag', async () => {
    const onDelete = await swipeRow(-120, State.CANCELLED);

    expect(onDelete).not.toHaveBeenCalled();
  });
});
