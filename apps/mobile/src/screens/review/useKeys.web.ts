import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Keys } from './useKeys';

/** Plain keys only, and never while someone types or a dialog is open. */
export function useKeys(keys: Keys): void {
  const focused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const act = keys[event.key.toLowerCase()];
    const elsewhere = document.querySelector('[aria-modal], input:focus, textarea:focus');
    if (!act || !focused || elsewhere || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    // A key that is held down may run through the list, but must not approve it.
    if (!event.repeat || event.key.startsWith('Arrow')) act();
  });
  useEffect(() => {
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, []);
}
