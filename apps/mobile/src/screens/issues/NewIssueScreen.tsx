import { Screen } from '../../components/Screen';

export function NewIssueScreen() {
  return <Screen title="New issue" />;
}
