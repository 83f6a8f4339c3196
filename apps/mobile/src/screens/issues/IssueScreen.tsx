import { Screen } from '../../components/Screen';

export function IssueScreen() {
  return <Screen title="Issue" />;
}
