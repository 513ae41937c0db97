// Browsers keep the focused field clear of the keyboard themselves.
export { Fragment as KeyboardProvider } from 'react';
export {
  KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
