import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Touches `character` in the reader line whose text starts with `lineText`, then fires `gesture` on the line. */
export async function touchCharacter(lineText, character, gesture = 'longPress') {
  const [line] = await screen.findAllByRole('button', { name: new RegExp(`^${lineText}`) });
  let cell = within(line).getAllByText(character, { includeHiddenElements: true })[0];
  while (!cell.props.onStartShouldSetResponder) cell = cell.parent;
  act(() => void cell.props.onStartShouldSetResponder());
  fireEvent(line, gesture);
  await advanceTime();
}

export function queryLine(lineText) {
  return screen.queryAllByRole('button', { name: new RegExp(`^${lineText}`) })[0] ?? null;
}
