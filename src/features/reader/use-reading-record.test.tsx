import { act } from '@testing-library/react-native';

import { openPassage } from '@/features/navigation/routes';
import { getHistory } from '@/user-data/history';

import { advanceTime, press, renderApp } from '../../../test/support/render-app';

test('going back to a passage makes it the latest in the history', async () => {
  const { database } = await renderApp({ url: '/passage/shijing-001?line=3' });
  await advanceTime(2000);
  act(() => openPassage('shijing-006'));
  await advanceTime();
  await advanceTime(2000);
  await press('Back');
  await advanceTime(2000);
  expect(await getHistory(database, 1)).toMatchObject([{ passageId: 'shijing-001', scrollLine: 3 }]);
});
