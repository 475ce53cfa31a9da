import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { getNoteDraft } from '@/user-data/notes';

import { advanceTime, press, renderApp, typeText } from '../../test/support/render-app';

// Like the library's modal, this one stays mounted during its exit animation and ignores present() meanwhile.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle, useState } = require('react');
  const { ScrollView, TextInput } = require('react-native');
  const EXIT_DURATION_MS = 400;
  return {
    BottomSheetModalProvider: ({ children }) => children,
    BottomSheetScrollView: ScrollView,
    BottomSheetTextInput: TextInput,
    BottomSheetModal({ ref, children, onDismiss }) {
      const [isPresented, setIsPresented] = useState(false);
      function finishExit() {
        setIsPresented(false);
        onDismiss();
      }
      useImperativeHandle(ref, () => ({
        present: () => setIsPresented(true),
        dismiss: () => setTimeout(finishExit, EXIT_DURATION_MS),
      }));
      return isPresented ? children : null;
    },
  };
});

const OSPREYS = { url: '/passage/shijing-001' };

test('a sheet reopened during its exit animation stays open', async () => {
  await renderApp(OSPREYS);
  await press('More');
  await press('Close');
  await press('More');
  await advanceTime(1000);
  expect(screen.getByText('Immersive mode')).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard of the screen beneath', async () => {
  await renderApp(OSPREYS);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('More');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('text committed during the exit animation of a saved note leaves no draft', async () => {
  const { database } = await renderApp(OSPREYS);
  await press('Note on this passage');
  await typeText('Your note', 'A thougt');
  await press('Save');
  await typeText('Your note', 'A thought');
  await advanceTime(2000);
  expect(await getNoteDraft(database, { passageId: 'shijing-001', lineIndex: null })).toBeNull();
});
