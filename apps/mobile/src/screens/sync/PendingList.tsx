import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { idNamedBy } from '@emberseal/domain/commands/content';

import type { QueuedWork } from '../../application/sync/queuedWork';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { SomeOf } from '../../components/SomeOf';
import { Stack } from '../../components/Stack';
import { useGo, type Place } from '../../navigation/useGo';
import { ContentSheet, whereAndWhen } from './ContentSheet';

/** The screen that shows the changed thing. The organisation's own settings have none to name. */
function placeOf({ scope: siteId, commands: [command] }: QueuedWork): Place | null {
  const issueId = idNamedBy(command, 'issueId');
  const inspectionId = idNamedBy(command, 'inspectionId');
  const itemId = idNamedBy(command, 'itemId');
  if (siteId === SHARED) return null;
  if (issueId) return ['Issue', { siteId, issueId }];
  if (inspectionId) return ['Inspection', { siteId, inspectionId, itemId }];
  return itemId ? ['Record', { siteId, itemId }] : ['Site', { siteId }];
}

export function PendingList({ pending }: Readonly<{ pending: readonly QueuedWork[] }>) {
  const go = useGo();
  const [reading, setReading] = useState<QueuedWork>();

  function open(work: QueuedWork) {
    const place = placeOf(work);
    if (place) go.to(...place);
    else setReading(work);
  }

  return (
    <>
      {pending.length > 0 && (
        <Stack gap="tiny">
          <SectionHeading title="Waiting to send" />
          <SomeOf list={pending}>
            {(work) => (
              <ListRow
                key={work.id}
                leading={<IconDisc icon="cloud-upload-outline" tone="waiting" />}
                title={work.title}
                subtitle={whereAndWhen(work)}
                onPress={() => open(work)}
              />
            )}
          </SomeOf>
        </Stack>
      )}
      {reading && <ContentSheet work={reading} onClose={() => setReading(undefined)} />}
    </>
  );
}
