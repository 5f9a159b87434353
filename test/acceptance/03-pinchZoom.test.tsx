import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Vector3 } from 'three';
import { renderApp } from '../support/renderApp';

const waitForCamera = () => act(() => jest.advanceTimersByTimeAsync(2000));

/** Returns the label's diagonal as drawn in the last frame, in normalised device coordinates. */
function measureDrawnSize(surface) {
  const { min, max } = surface.getModel().labelBox;
  const [start, end] = [min, max].map((corner) => new Vector3(...corner).project(surface.camera).setZ(0));
  return start.distanceTo(end);
}

test('acceptance check 3: a pinch enlarges the model, and a double tap resets the view', async () => {
  const { surface } = await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Keychain' }));
  await waitFor(() => expect(surface.getModel()).toBeDefined());
  await waitForCamera();
  const initialSize = measureDrawnSize(surface);

  fireGestureHandler(getByGestureTestId('viewport-pinch'), [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { scale: 1.5 },
    { scale: 2 },
    { state: State.END, scale: 2 },
  ]);
  await waitForCamera();
  expect(measureDrawnSize(surface) / initialSize).toBeCloseTo(2);

  fireGestureHandler(getByGestureTestId('viewport-double-tap'));
  await waitForCamera();
  expect(measureDrawnSize(surface) / initialSize).toBeCloseTo(1);
});
