import { readDownload } from './support/files';
import { createAppTest, findControl, findText, longPress } from './support/preview';

const appTest = createAppTest();

// The test fails on any console error and on any request that leaves localhost.
appTest(
  'a first day of the main jobs needs no network',
  { isFirstLaunch: true, now: '2027-09-08T09:00:00' },
  async (page) => {
    await findControl(page, 'Skip').click();

    await findControl(page, /^White Dew/).click();
    await findControl(page, 'I see').click();
    await longPress(
      page
        .getByTestId('line-0')
        .getByText(/^\p{Script=Han}$/u)
        .first(),
    );
    await findControl(page, /^Every line with/).click();
    await findText(page, /lines? with/).waitFor();
    await findControl(page, 'Back').click();

    await findControl(page, 'Add to favorites').click();
    await findControl(page, 'Study').click();
    await findControl(page, 'Start').click();
    await findControl(page, 'Got it').click();

    await page.goto('/');
    await findControl(page, /^Continue reading/).waitFor();
    await findControl(page, 'Favorites', 'tab').click();
    await findControl(page, 'Recite all').click();
    await findControl(page, 'Close the player').click();

    await findControl(page, 'Search', 'tab').click();
    await page.getByRole('searchbox').fill('Yellow-River');
    await findControl(page, /Yellow River/).waitFor();

    await findControl(page, 'Home', 'tab').click();
    await findControl(page, 'Settings').click();
    await findControl(page, /^Export,/).click();
    await readDownload(page, () => findControl(page, 'Save to a folder').click());
  },
);
