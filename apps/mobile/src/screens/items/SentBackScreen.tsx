import { Screen } from '../../components/Screen';

export function SentBackScreen() {
  return <Screen title="Sent back" />;
}
