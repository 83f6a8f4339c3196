import { Loading } from './Loading';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

export function LoadingScreen(header: ScreenHeaderProps) {
  return (
    <Screen {...header}>
      <Loading />
    </Screen>
  );
}
