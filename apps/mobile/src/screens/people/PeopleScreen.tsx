import { Screen } from '../../components/Screen';

export function PeopleScreen() {
  return <Screen title="People" />;
}
