import { dotted } from '@emberseal/domain/text/dotted';
import { memo, useState } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';

import { useCan } from '../../application/commands';
import { useDraftContent, useTypingShelf, type Draft } from '../../application/record/myDrafts';
import { useSiteSummary } from '../../application/rows';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { confirm } from '../../components/dialogs';
import { AnswersView } from '../../components/forms/AnswersView';
import { IconButton } from '../../components/IconButton';
import { RecordThumbnail } from '../../components/items/RecordThumbnail';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useGo } from '../../navigation/useGo';
import { draftPlace } from './draftPlace';

const MOST_NAMED = 2;

export const DraftCard = memo(function DraftCard({ draft }: Readonly<{ draft: Draft }>) {
  const { id, siteId, unsaved, touchedAt, number = 'New record' } = draft;
  const go = useGo();
  const shelf = useTypingShelf();
  const content = useDraftContent(draft);
  const site = useSiteSummary(siteId)?.site;
  const mayWrite = useCan('record.edit', siteId);
  const [reading, setReading] = useState(false);
  const problems = content?.problems ?? [];
  const open = (field?: string) =>
    mayWrite ? go.to(...draftPlace(draft, field)) : setReading(true);

  async function discard() {
    const question = {
      title: `Discard the unsaved answers of ${number}?`,
      confirmLabel: 'Discard',
      danger: true,
    };
    if (await confirm(question)) await shelf.remove(id);
  }

  return (
    <Card rows>
      <ListRow
        title={dotted(number, content?.template.name)}
        subtitle={dotted(content?.location, site?.name, touchedAt ? dateText(touchedAt) : null)}
        leading={<RecordThumbnail siteId={siteId} digest={content} label={`Photo of ${number}`} />}
        after={
          unsaved && (
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={`Discard ${number}`}
              onPress={discard}
            />
          )
        }
        onPress={() => open(problems[0]?.path)}
      >
        {unsaved && (
          <Row>
            <Badge tone="waiting" icon="cellphone" label="Only on this device" />
          </Row>
        )}
      </ListRow>
      <ChipRow wrap>
        {problems.slice(0, MOST_NAMED).map(({ path, label, missing }) => (
          <Chip
            key={path}
            icon={missing ? 'plus' : 'alert-circle-outline'}
            label={label}
            aria-label={`${number} needs ${label}`}
            onPress={() => open(path)}
          />
        ))}
        {problems.length > MOST_NAMED && (
          <Text variant="small" tone="muted">
            and {problems.length - MOST_NAMED} more
          </Text>
        )}
        {content && problems.length === 0 && (
          <Chip icon="check" label="Ready to submit" onPress={() => open()} />
        )}
      </ChipRow>
      {reading && content && (
        <Sheet
          title={number}
          subtitle="These answers can be saved once you may change this site again."
          onClose={() => setReading(false)}
        >
          <AnswersView siteId={siteId} template={content.template} values={content.values} />
        </Sheet>
      )}
    </Card>
  );
});
