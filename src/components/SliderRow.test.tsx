import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../test/support/render-app';

async function emitSliderEvent(eventName, value) {
  fireEvent(screen.getByLabelText('Type size'), eventName, { nativeEvent: { value } });
  await advanceTime();
}

const getCommittedValue = () => screen.getByLabelText('Type size').props.value;

test('a step made with a screen reader is committed', async () => {
  await renderApp({ url: '/settings' });
  await emitSliderEvent('onRNCSliderValueChange', 1.2);
  expect(getCommittedValue()).toBe(1.2);
});

test('a drag in progress is not committed', async () => {
  await renderApp({ url: '/settings' });
  await emitSliderEvent('onRNCSliderSlidingStart', 1);
  await emitSliderEvent('onRNCSliderValueChange', 1.2);
  expect(getCommittedValue()).toBe(1);
});
