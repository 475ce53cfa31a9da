import { screen } from '@testing-library/react-native';

import { addLocalDays, formatLocalDate } from '@/text/local-date';

import { setAppState } from '../support/render-app';
import { launchWithSurfaces } from '../support/system';

// Tests run in Europe/Berlin, where daylight saving begins on 28 March 2027.
const START_DATE = '2027-03-01';
const DATES = Array.from({ length: 60 }, (_, index) => addLocalDays(START_DATE, index));

async function launchWithPool(dailyClassic) {
  const { state } = await launchWithSurfaces({
    now: `${START_DATE}T06:00:00`,
    permission: 'granted',
    settings: { dailyClassic, notifyAt: '08:00' },
  });
  return { entries: state.timelines.TodayWidget.slice(0, DATES.length), reminders: state.reminders };
}

test('with dailyClassic set to the Zhouyi, the widget and the reminders come from the Zhouyi', async () => {
  const { entries, reminders } = await launchWithPool('zhouyi');

  const classicIds = [...entries, ...reminders].map(({ url }) => url.match(/passage\/(\w+)-/)[1]);
  expect(new Set(classicIds)).toEqual(new Set(['zhouyi']));
});

test.each(['zhouyi', null])(
  'Home shows for 60 days what was published on the first, with dailyClassic=%s',
  async (dailyClassic) => {
    const { entries, reminders } = await launchWithPool(dailyClassic);

    for (const [index, date] of DATES.entries()) {
      await setAppState('background');
      jest.setSystemTime(new Date(`${date}T07:00:00`));
      await setAppState('active');

      // Home's card and the widget have the same label: reason, title, source and first line.
      expect(screen.getByLabelText(entries[index].accessibilityLabel)).toBeOnTheScreen();
      expect(entries[index].date).toBe(date);
      expect(reminders[index].url).toBe(entries[index].url);
    }
  },
);

test('each reminder is at 08:00 local time on both sides of the daylight-saving change', async () => {
  const { reminders } = await launchWithPool('zhouyi');

  expect(new Set(reminders.map(({ time }) => time.getTimezoneOffset())).size).toBe(2);
  expect(reminders.map(({ time }) => [formatLocalDate(time), time.getHours()])).toEqual(
    DATES.map((date) => [date, 8]),
  );
});
