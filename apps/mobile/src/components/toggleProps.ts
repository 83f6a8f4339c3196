import { Platform } from 'react-native';

/** A button that stays on is "pressed" to a browser and "selected" to a phone's screen reader. */
export function toggleProps(on: boolean | undefined): object {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: on };
}
