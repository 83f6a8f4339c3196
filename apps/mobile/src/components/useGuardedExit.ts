import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useGo } from '../navigation/useGo';
import { confirmDiscard } from './dialogs';

type Exit = Readonly<{ dirty: boolean; saved: boolean; onDiscard?: () => Promise<void> }>;

/** For a form that fills a screen: leaves once it is saved, and asks before leaving otherwise. */
export function useGuardedExit({ dirty, saved, onDiscard }: Exit) {
  const navigation = useNavigation();
  const go = useGo();

  usePreventRemove(dirty && !saved, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (saved) go.back();
  }, [saved, go]);
}
