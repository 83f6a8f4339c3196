// Gestures need no root in a browser, so their library stays out of the first load.
export { View as GestureRoot } from 'react-native';
