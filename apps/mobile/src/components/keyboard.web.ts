// A browser keeps fields clear of its keyboard by itself. The library would only bring
// Reanimated into the first load.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
