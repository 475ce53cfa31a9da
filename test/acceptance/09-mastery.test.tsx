import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../support/render-app';
import { chooseCharacter, getStoredLevels, seedMastery, startSession } from '../support/study';

const PASSAGE_ID = 'shijing-001';

test('a fill-in score of 9 of 10 takes a level-2 passage to level 3', async () => {
  const { database } = await renderApp({
    url: `/study?passageIds=${PASSAGE_ID}`,
    seed: seedMastery({ [PASSAGE_ID]: 2 }),
  });
  await startSession('Fill in');
  for (let questionIndex = 0; questionIndex < 10; questionIndex += 1) {
    await chooseCharacter(PASSAGE_ID, { isCorrect: questionIndex !== 4 });
    await press('Continue');
  }

  expect(screen.getByText('9 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('關雎, Whole passage, Level 3, Up from level 2')).toBeOnTheScreen();
  expect(await getStoredLevels(database)).toEqual({ whole: 3 });
});
