import { NavigationContext } from '@react-navigation/native';
import {
  startTransition,
  use,
  useEffect,
  useMemo,
  useReducer,
  useState,
  useSyncExternalStore,
} from 'react';

import { StoreClosed } from '../db/errors';
import type { Watchable } from '../db/Observable';
import type { Query } from '../db/View';

export function useWatched<T>({ subscribe, get }: Watchable<T>): T {
  return useSyncExternalStore(subscribe, get);
}

export const useRedraw = () => useReducer((draws: number) => draws + 1, 0)[1];

const LONG_LIST = 100;

/** A first answer fills a screen, and a long list is sifted afresh. Neither may hold up a tap. */
const isCostly = (before: unknown, value: unknown) =>
  before === undefined || (Array.isArray(value) && value.length > LONG_LIST);

interface Screen {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/** Holds the last answer while the next one loads, and while its screen is covered by another. */
function follow<T>(
  source: Watchable<T> & Partial<Pick<Query<unknown>, 'load'>>,
  screen: Screen | undefined,
  onError: (error: unknown) => void,
): Watchable<T> {
  let shown = source.get();
  return {
    get: () => shown,
    subscribe(listener) {
      let live = true;
      const show = (value: T) => {
        const before = shown;
        shown = value;
        if (value === before) return;
        if (isCostly(before, value)) startTransition(listener);
        else listener();
      };
      const refresh = () => {
        if (shown !== undefined && screen?.isFocused() === false) return;
        const value = source.get();
        if (value !== undefined) return show(value);
        source.load?.().then(
          () => live && refresh(),
          (error) => live && !(error instanceof StoreClosed) && onError(error),
        );
      };
      const stops = [source.subscribe(refresh), screen?.addListener('focus', refresh)];
      refresh();
      return () => {
        live = false;
        stops.forEach((stop) => stop?.());
      };
    },
  };
}

/**
 * Follows a query or value for a screen, so that a save costs nothing on the screens beneath it.
 * Pass the same `source` from render to render. A failed read goes to the error boundary.
 */
export function useFollowed<T>(source: Watchable<T>): T {
  const screen = use(NavigationContext);
  const [failure, setFailure] = useState<{ error: unknown }>();
  const followed = useMemo(
    () => follow(source, screen, (error) => setFailure({ error })),
    [source, screen],
  );
  // Not `useSyncExternalStore`, whose updates React can never draw in slices.
  const redraw = useRedraw();
  useEffect(() => followed.subscribe(redraw), [followed, redraw]);
  if (failure) throw failure.error;
  return followed.get();
}
