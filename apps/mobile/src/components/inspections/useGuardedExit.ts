import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useGo } from '../../navigation/useGo';
import { confirm } from '../dialogs';

type Exit = Readonly<{ dirty: boolean; saved: boolean; onDiscard?: () => Promise<void> }>;

/** For a form that fills a screen: leaves once it is saved, and asks before leaving otherwise. */
export function useGuardedExit({ dirty, saved, onDiscard }: Exit) {
  const navigation = useNavigation();
  const go = useGo();

  usePreventRemove(dirty && !saved, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
    if (!discard) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (saved) go.back();
  }, [saved, go]);
}
