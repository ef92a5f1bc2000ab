import { useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

/** How much of the screen the keyboard covers. */
export const useKeyboardHeight = () => useKeyboardState((keyboard) => keyboard.height);

export const useIsKeyboardOpen = () => useKeyboardState((keyboard) => keyboard.isVisible);
