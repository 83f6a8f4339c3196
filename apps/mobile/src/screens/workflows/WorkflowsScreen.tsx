import { Screen } from '../../components/Screen';

export function WorkflowsScreen() {
  return <Screen title="Workflows" />;
}
