import { createElement, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { compareText } from '@emberseal/domain/text/compareText';

import type { LATER_SCREENS } from './laterScreens';

let loaded: typeof LATER_SCREENS | undefined;

export const loadedScreens = () => loaded;

export async function loadLaterScreens() {
  const chunk = await import('./laterScreens');
  loaded = chunk.LATER_SCREENS;
  return chunk;
}

/** If a preload fails, the first screen that is needed tries again and shows its own failure. */
const leaveToTheScreen = () => {};

/**
 * Taking in a script, and making the first collator, are long and cannot be divided. So both are
 * done while storage opens, when there is nothing to tap yet.
 */
export function useHeadStart(): void {
  useEffect(() => {
    loadLaterScreens().catch(leaveToTheScreen);
    compareText('', '');
  }, []);
}

/** Gives libraries their first use while the first screen is being read. It shows nothing. */
export function WarmingUp() {
  const [rehearsal, setRehearsal] = useState<ReactNode>();
  useEffect(() => {
    const life = new AbortController();
    async function warmUp() {
      const chunk = await loadLaterScreens();
      await chunk.warmUpLibraries(life.signal);
      if (Platform.OS === 'web') setRehearsal(createElement(chunk.rehearsal()));
    }
    warmUp().catch(leaveToTheScreen);
    return () => life.abort();
  }, []);
  return rehearsal;
}
