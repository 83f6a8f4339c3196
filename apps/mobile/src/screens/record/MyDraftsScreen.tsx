import { Screen } from '../../components/Screen';

export function MyDraftsScreen() {
  return <Screen title="My drafts" />;
}
