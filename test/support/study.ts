import { fireEvent, screen, within } from '@testing-library/react-native';

import { getLines } from '@/corpus/passage-text';
import { getMasteryRecords, updateMasteryRecords, WHOLE_PASSAGE } from '@/user-data/mastery';

import { advanceTime, press } from './render-app';
import { openSampleCorpus } from './sample-corpus';

const DAY_MS = 86_400_000;

/** Returns a `seed` for `renderApp` that stores whole-passage levels, studied `daysAgo`. */
export function seedMastery(levelsById, daysAgo = 0) {
  return (database) =>
    updateMasteryRecords(database, (_, now) =>
      Object.entries(levelsById).map(([passageId, level]) => ({
        passageId,
        paragraphIndex: WHOLE_PASSAGE,
        level,
        lastStudied: now - daysAgo * DAY_MS,
        correctCount: 9,
        totalCount: 10,
      })),
    );
}

export async function getStoredLevels(database) {
  const records = await getMasteryRecords(database);
  return Object.fromEntries(
    records.map(({ paragraphIndex, level }) => [
      paragraphIndex === WHOLE_PASSAGE ? 'whole' : paragraphIndex,
      level,
    ]),
  );
}

export async function startSession(modeLabel) {
  await press(modeLabel, 'radio');
  await press('Start');
}

/** Answers the fill-in question on screen as a learner who knows `passageId` would, or else wrongly. */
export async function chooseCharacter(passageId, { isCorrect }) {
  const lineTexts = (await getLines(openSampleCorpus(), passageId)).map(({ text }) => text);
  const question = screen.getByLabelText(/\(blank\)/).props.accessibilityLabel;
  const choice = within(screen.getByTestId('choices'))
    .getAllByRole('button')
    .find(
      ({ props }) =>
        lineTexts.includes(question.replace(' (blank) ', props.accessibilityLabel)) === isCorrect,
    );
  fireEvent.press(choice);
  await advanceTime();
}
