import { ScrollView } from 'react-native';

// A browser makes room for the keyboard by itself, so the web does without the native library and its animation engine.

export const KeyboardAwareScrollView = ({ bottomOffset, ...scrollProps }) => <ScrollView {...scrollProps} />;

export const KeyboardStickyView = ({ children }) => children;

export const useKeyboardHeight = () => 0;

export const useIsKeyboardOpen = () => false;
