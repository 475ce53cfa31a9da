import { screen } from '@testing-library/react-native';

import { touchCharacter } from '../../../test/support/reader';
import { press, renderApp } from '../../../test/support/render-app';

const OSPREYS = { url: '/passage/shijing-001' };

test('the longest headword at the position wins', async () => {
  await renderApp(OSPREYS);
  await touchCharacter('窈窕淑女，君子', '君');
  expect(screen.getByRole('heading', { name: 'jūn zǐ' })).toBeOnTheScreen();
});

test('the sense with this line’s reading comes first', async () => {
  await renderApp({ url: '/passage/zhouyi-021' });
  await touchCharacter('六五：噬乾肉', '乾');
  const meanings = screen.getAllByText(/^(Dried|The first hexagram)/);
  expect(meanings[0]).toHaveTextContent('Dried.');
});

test('a Simplified character without pinyin finds the same entry', async () => {
  await renderApp({ ...OSPREYS, settings: { script: 'simplified', showPinyin: false } });
  await touchCharacter('关关雎鸠', '鸠');
  expect(screen.getByText(/traditionally the osprey/)).toBeOnTheScreen();
});

test('“No gloss” still gives the reading and a link to Hunt', async () => {
  const app = await renderApp(OSPREYS);
  await touchCharacter('關關雎鳩', '洲');
  expect(screen.getByText('No gloss')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'zhōu' })).toBeOnTheScreen();

  await press('Every line with 洲');

  expect(app.getSearchParams()).toMatchObject({ c: '洲' });
});

test('a usage line opens its passage at that line', async () => {
  const app = await renderApp(OSPREYS);
  await touchCharacter('窈窕淑女，君子', '君');
  await press(/^既見君子/, 'link');
  expect(app.getPathnameWithParams()).toBe('/passage/shijing-090?line=1');
});

test('the strip moves to another character of the line', async () => {
  await renderApp(OSPREYS);
  await touchCharacter('關關雎鳩', '洲');
  await press('河', 'radio');
  expect(screen.getByText('The Yellow River.')).toBeOnTheScreen();
});
