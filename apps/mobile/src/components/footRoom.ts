import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { sumOf } from '@emberseal/domain/lists/sumOf';

/** From the bottom edge up. At a desk, two of a kind stand side by side. */
const LAYERS = ['tabs', 'footer', 'floating'] as const;

type Claim = Readonly<{ layer: (typeof LAYERS)[number]; height: number }>;

let claims: readonly Claim[] = [];
const listeners = new Set<() => void>();

function setClaims(next: readonly Claim[]) {
  claims = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const heightOf = (wanted: Claim['layer']) =>
  Math.max(0, ...claims.map(({ layer, height }) => (layer === wanted ? height : 0)));

/** Keeps notices above some controls at the foot of a screen, for as long as it shows. */
export function useClearOfNotices(layer: Claim['layer'], height: number): void {
  useFocusEffect(
    useCallback(() => {
      const claim = { layer, height };
      setClaims([...claims, claim]);
      return () => setClaims(claims.filter((other) => other !== claim));
    }, [layer, height]),
  );
}

/** The height of all the controls at the foot of the screen that is showing. */
export const useFootRoom = () => useSyncExternalStore(subscribe, () => sumOf(LAYERS, heightOf));
