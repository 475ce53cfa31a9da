import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, press, setAppState } from '../../../../test/support/render-app';
import { launchWithSurfaces, pressRow, queryRow } from '../../../../test/support/system';

/** The clock starts at 09:00 on 11 January 2027. */
function launchWithReminder(notifyAt, options = {}) {
  return launchWithSurfaces({ url: '/settings', permission: 'granted', settings: { notifyAt }, ...options });
}

async function pickTime(time) {
  if (Platform.OS === 'android') await press('Choose another time');
  const [pickerProps] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock
    .lastCall;
  act(() => pickerProps.onValueChange({}, time));
  await advanceTime();
}

test('the switch is enabled before permission has been asked for', async () => {
  await launchWithSurfaces({ url: '/settings' });

  expect(queryRow('Daily reminder', 'switch')).toBeEnabled();
});

test('switching on asks for permission and schedules 08:00', async () => {
  const { state } = await launchWithSurfaces({ url: '/settings' });

  await pressRow('Daily reminder', 'switch');

  expect(state.reminders[0].time).toEqual(new Date('2027-01-12T08:00'));
});

test('refusing permission greys out the switch', async () => {
  await launchWithSurfaces({ url: '/settings', faults: ['notifications-refused'] });

  await pressRow('Daily reminder', 'switch');

  expect(queryRow('Daily reminder', 'switch')).toBeDisabled();
});

test('permission granted in system settings takes effect on return', async () => {
  const { state } = await launchWithReminder('21:00', { permission: 'denied' });

  await pressRow('Open system settings');
  await setAppState('background');
  await setAppState('active');

  expect(state.reminders).toHaveLength(60);
});

test('an imported time leaves the switch off until permission is granted', async () => {
  await launchWithReminder('21:00', { permission: 'undetermined' });

  expect(queryRow('Daily reminder', 'switch')).not.toBeChecked();
});

test('switching off cancels every reminder', async () => {
  const { state } = await launchWithReminder('21:00');

  await pressRow('Daily reminder', 'switch');

  expect(state.reminders).toEqual([]);
});

test('a time from the system picker reschedules', async () => {
  const { state } = await launchWithReminder('21:00');

  await pressRow('Reminder time');
  await pickTime(new Date('2001-01-15T19:45'));

  expect(state.reminders[0].time).toEqual(new Date('2027-01-11T19:45'));
});

test('a suggested time reschedules', async () => {
  const { state } = await launchWithReminder('21:00');

  await pressRow('Reminder time');
  await press(/^12:30/, 'checkbox');

  expect(state.reminders[0].time).toEqual(new Date('2027-01-11T12:30'));
});

test('a change of the daily pool reschedules', async () => {
  const { state } = await launchWithReminder('21:00');

  await pressRow('Daily passage from');
  await press('Book of Rites', 'radio');

  expect(state.reminders.filter(({ url }) => !url.includes('/liji-'))).toEqual([]);
});

test('a return after three days extends the schedule', async () => {
  const { state } = await launchWithReminder('21:00');

  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-14T09:00'));
  await setAppState('active');

  expect([state.reminders[0].date, state.reminders.length]).toEqual(['2027-01-14', 60]);
});

test('a time that daylight saving skips moves an hour later', async () => {
  const { state } = await launchWithReminder('02:30', { now: '2027-03-27T09:00' });

  expect(state.reminders[0].time).toEqual(new Date('2027-03-28T03:30+02:00'));
});

test('a failed permission request is reported', async () => {
  const { system } = await launchWithSurfaces({ url: '/settings' });
  system.reminders.requestPermission = () => Promise.reject(new Error('no activity'));

  await pressRow('Daily reminder', 'switch');

  expect(screen.getByText('The daily reminder could not be scheduled.')).toBeOnTheScreen();
});
