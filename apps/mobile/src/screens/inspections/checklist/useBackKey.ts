import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back key do what a pane's own back arrow does, instead of leaving the screen. */
export function useBackKey(onBack: (() => void) | undefined) {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || !onBack) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [focused, onBack]);
}
