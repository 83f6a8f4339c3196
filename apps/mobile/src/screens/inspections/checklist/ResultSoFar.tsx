import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { dotted } from '@emberseal/domain/text/dotted';

import { useStop } from '../../../application/inspections/stop';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { ResultBadge } from '../../../components/inspections/ResultBadge';
import { AttachmentsField } from '../../../components/media/AttachmentsField';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { StopProps } from './useChecklist';

/** What this inspection has said of the item: its verdict, note and photos. */
export function ResultSoFar({ checklist, stop }: StopProps) {
  const { siteId, inspection, working, give } = checklist;
  const { result, standing, undoable } = useStop(siteId, inspection, stop);
  const { verdict, note, photos } = result?.values ?? {};
  if (!standing && !note && !photos) return null;
  return (
    <>
      <Divider />
      {standing && (
        <Row>
          <ResultBadge result={standing.verdict} />
          <Text grow variant="small" tone="muted">
            {dotted(
              standing.verdict !== verdict && 'Addendum',
              standing.reason,
              standing.by.name,
              dateTimeText(standing.at),
            )}
          </Text>
          {working && undoable && (
            <Button
              variant="text"
              label="Undo"
              aria-label="Undo my result"
              onPress={() => give.undo(stop, undoable.verdict)}
            />
          )}
        </Row>
      )}
      {note ? <Text selectable>{note}</Text> : null}
      {photos && (
        <AttachmentsField scope={siteId} kind="photo" label="Inspection photos" value={photos} />
      )}
    </>
  );
}
