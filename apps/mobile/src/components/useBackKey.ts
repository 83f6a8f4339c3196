import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useAction } from './useAction';

/** Makes Android's back key do what the back arrow does. With no arrow, the system decides. */
export function useBackKey(onBack: (() => unknown) | undefined) {
  const { run } = useAction(() => onBack?.());
  const onKey = useLatestCallback(() => {
    run();
    return onBack !== undefined;
  });
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listening = BackHandler.addEventListener('hardwareBackPress', onKey);
      return () => listening.remove();
    }, [onKey]),
  );
}
