import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './render-app';

/** Draws through `points` on the `StrokeCanvas` that is on screen. */
export async function drawStroke(points) {
  const events = points.map(([x, y], index) => ({ x, y, state: index === 0 ? State.BEGAN : State.ACTIVE }));
  act(() => fireGestureHandler(getByGestureTestId('stroke-canvas'), events));
  await advanceTime();
}
