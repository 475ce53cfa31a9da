import { TextInput } from 'react-native';

/** Removes the differences between the browser and a phone that the app's libraries depend on. */
export function emulatePhoneBehavior(): void {
  // The sheet library calls this React Native function, which react-native-web names differently.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // A covered screen keeps its layout on a phone. With display: none, a list would measure each row
  // as zero high and render all of them.
  const style = document.createElement('style');
  style.textContent = 'div[style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
