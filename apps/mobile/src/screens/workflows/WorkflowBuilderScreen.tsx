import { Screen } from '../../components/Screen';

export function WorkflowBuilderScreen() {
  return <Screen title="Workflow builder" />;
}
