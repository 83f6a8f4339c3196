import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type Props = Readonly<{ title: string; refusal: string }>;

/** Stands in for a screen that changes a site, for a reader who follows a link to it. */
export function NoWriteAccess({ title, refusal }: Props) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-outline"
        title={refusal}
        message="Ask an administrator to give your team write access to it."
      />
    </Screen>
  );
}
