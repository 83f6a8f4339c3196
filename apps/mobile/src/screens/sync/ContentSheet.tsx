import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { dotted } from '@emberseal/domain/text/dotted';

import type { QueuedWork } from '../../application/sync/queuedWork';
import { useContentOf } from '../../application/sync/useRefusedWork';
import { Card } from '../../components/Card';
import { KeyValue } from '../../components/KeyValue';
import { Loading } from '../../components/Loading';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function whereAndWhen({ site, commands }: QueuedWork): string {
  return dotted(site, dateTimeText(commands[0].at));
}

type Props = Readonly<{ work: QueuedWork; onClose(): void }>;

/** The answers and files in work that the server does not have. */
export function ContentSheet({ work, onClose }: Props) {
  const lines = useContentOf(work);
  return (
    <Sheet title={work.title} subtitle={whereAndWhen(work)} onClose={onClose}>
      <Card gap="small">
        {!lines && <Loading />}
        {lines?.map(({ label, text, attachments }, index) => (
          <Stack key={index} gap="tiny">
            <KeyValue label={label} value={text} />
            {[...groupBy(attachments, ({ kind }) => kind)].map(([kind, value]) => (
              <AttachmentsField key={kind} scope={work.scope} {...{ kind, label, value }} />
            ))}
          </Stack>
        ))}
        {lines?.length === 0 && <Text tone="muted">It holds no answers or files.</Text>}
      </Card>
    </Sheet>
  );
}
