import type { KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

/** Browsers press only buttons with Space; people expect it of checkboxes, radios and tabs too. */
export function spaceKeyProps(role: Role, press: () => void): object {
  if (Platform.OS !== 'web' || role === 'button') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
