import { screen } from '@testing-library/react-native';

import { createFakeOnDeviceModel, FAKE_ANSWER } from '../../../dev/fakes/on-device-model';
import { advanceTime, press, renderApp, typeText } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';

async function openMenu(modelState) {
  const onDeviceModel = createFakeOnDeviceModel(modelState);
  await renderApp({ url: '/passage/zhouyi-001', services: createTestServices({ onDeviceModel }) });
  await press('More');
  return onDeviceModel;
}

async function openAssistant(modelState) {
  const onDeviceModel = await openMenu(modelState);
  await press('Study assistant');
  return onDeviceModel;
}

test('there is no trace of the assistant without a model', async () => {
  await openMenu('unavailable');
  expect(screen.queryByText(/assistant/i)).toBeNull();
});

test('an answer is labelled as a study aid', async () => {
  await openAssistant();
  await press('Summarize');
  await advanceTime(1000);
  expect(screen.getByText(FAKE_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText(/^Study aid/)).toBeOnTheScreen();
});

test('a study question reaches the model as data, apart from the instructions', async () => {
  const model = await openAssistant();
  await typeText('Ask about this passage', 'What does "吉" mean here?');
  await press('Ask');
  expect(JSON.parse(model.requests[0].prompt).question).toBe('What does "吉" mean here?');
  expect(model.requests[0].instructions).not.toContain('吉');
});

test('an answer that arrives after Cancel is not shown', async () => {
  await openAssistant('slow');
  await press('Explain');
  await press('Cancel');
  await advanceTime(61_000);
  expect(screen.getByText('Cancelled.')).toBeOnTheScreen();
  expect(screen.queryByText(FAKE_ANSWER)).toBeNull();
});

test('a failure offers a retry', async () => {
  const model = await openAssistant('failing');
  await press('Explain');
  await advanceTime(1000);
  await press('Try again');
  expect(model.requests).toHaveLength(2);
});
