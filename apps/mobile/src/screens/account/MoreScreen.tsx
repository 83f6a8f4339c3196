import { Screen } from '../../components/Screen';

export function MoreScreen() {
  return <Screen title="More" />;
}
