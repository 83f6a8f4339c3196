import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useGo } from './useGo';

export function NotForYouScreen() {
  const go = useGo();
  return (
    <Screen title="No access">
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title="This page is not part of your role"
        message="If you need it, ask your administrator."
        action={{ label: 'Go to Portfolio', onPress: () => go.to('Portfolio') }}
      />
    </Screen>
  );
}
