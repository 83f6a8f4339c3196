import { Screen } from '../../components/Screen';

export function IssuesScreen() {
  return <Screen title="Issues" />;
}
