import { Screen } from '../../components/Screen';

export function ListsScreen() {
  return <Screen title="Lists" />;
}
