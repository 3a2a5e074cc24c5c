// A browser makes room for its own keyboard.
export { View as AboveKeyboard, ScrollView as KeyboardScroll } from 'react-native';
