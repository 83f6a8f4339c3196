import { AppState } from 'react-native';

/** iOS does not report a change of network that happened while the app was in the background. */
export function onConnectionHint(listener: () => void): void {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
}
