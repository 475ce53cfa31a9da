// Replaces the native rendering layers that Jest lacks. The app's services are passed in, not mocked.
import 'expo-router/testing-library';

import { AppState } from 'react-native';

// expo-router's testing library installs this mock, which lacks two functions.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  return { ...reanimated, useReducedMotion: () => false, makeMutable: (value) => ({ value }) };
});

jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle, useState } = require('react');
  const { ScrollView, TextInput } = require('react-native');
  return {
    BottomSheetModalProvider: ({ children }) => children,
    BottomSheetScrollView: ScrollView,
    BottomSheetTextInput: TextInput,
    BottomSheetModal({ ref, children }) {
      const [isPresented, setIsPresented] = useState(false);
      useImperativeHandle(
        ref,
        () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }),
        [],
      );
      return isPresented ? children : null;
    },
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return function Swipeable({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ reset: () => undefined }));
    return <View {...props} />;
  };
});
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('../../assets/generated/handwriting-license.json', () => ({}), { virtual: true });

beforeEach(() => {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  AppState.emitChange = (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
});
