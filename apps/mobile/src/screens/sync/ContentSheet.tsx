import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { groupBy } from '@emberseal/domain/lists/groupBy';

import type { QueuedWork } from '../../application/sync/queuedWork';
import { useContentOf } from '../../application/sync/useRefusedWork';
import { KeyValue } from '../../components/KeyValue';
import { Loading } from '../../components/Loading';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function whereAndWhen({ site, commands }: QueuedWork): string {
  return [site, dateTimeText(commands[0].at)].filter(Boolean).join(' · ');
}

type Props = Readonly<{ work: QueuedWork; onClose(): void }>;

/** The answers and files in work that the server does not have. */
export function ContentSheet({ work, onClose }: Props) {
  const lines = useContentOf(work);
  return (
    <Sheet title={work.title} onClose={onClose}>
      <Text variant="small" tone="muted">
        {whereAndWhen(work)}
      </Text>
      {!lines && <Loading />}
      {lines?.map(({ label, text, attachments }, index) => (
        <Stack key={index} gap="tiny">
          <KeyValue label={label} value={text} />
          {[...groupBy(attachments, ({ kind }) => kind)].map(([kind, value]) => (
            <AttachmentsField key={kind} scope={work.scope} {...{ kind, label, value }} />
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
