import { pendingAfter } from '@emberseal/domain/inspections/walk/walk';
import { TYPE_NAMES } from '@emberseal/domain/inspections/wording';
import { dotted } from '@emberseal/domain/text/dotted';

import { useRow } from '../../../application/rows';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { useIsWide } from '../../../theme/useIsWide';
import { ChecklistFooter } from './ChecklistFooter';
import { NothingShowing } from './NothingShowing';
import { PaneActions, type PaneProps } from './PaneActions';
import { Progress } from './Progress';
import { StopCard } from './StopCard';
import { StopRow } from './StopRow';

const SHOWN_AHEAD = 2;

export function ItemPane({ checklist, onMode }: PaneProps) {
  const { siteId, inspection, stop, working } = checklist;
  const wide = useIsWide();
  const site = useRow(siteId, 'sites', siteId);
  return (
    <Screen
      title={wide ? (stop?.floor.name ?? 'Checklist') : TYPE_NAMES[inspection.type]}
      subtitle={wide ? undefined : dotted(site?.name, stop?.floor.name)}
      actions={!wide && <PaneActions checklist={checklist} mode="item" onMode={onMode} />}
      footer={working && <ChecklistFooter checklist={checklist} />}
    >
      {!wide && <Progress checklist={checklist} />}
      {stop ? (
        <StopCard checklist={checklist} stop={stop} onShowPlan={() => onMode('plan')} />
      ) : (
        <NothingShowing checklist={checklist} onList={wide ? undefined : () => onMode('list')} />
      )}
      {(stop ?? checklist.counts.pending > 0) && <Ahead checklist={checklist} onMode={onMode} />}
    </Screen>
  );
}

function Ahead({ checklist, onMode }: PaneProps) {
  const { siteId, inspection, walk, stop } = checklist;
  const go = useGo();
  const wide = useIsWide();
  const ahead = pendingAfter(walk, inspection.marks, stop?.index ?? -1, SHOWN_AHEAD);
  return (
    <Stack gap="none">
      <Row gap="none">
        <Text grow variant="label" tone="muted" heading={2}>
          {ahead.length > 0 ? 'Next' : 'Nothing else is pending'}
        </Text>
        {!wide && <Button variant="text" label="All items" onPress={() => onMode('list')} />}
        <IconButton
          icon="qrcode-scan"
          tone="accent"
          label="Scan label"
          onPress={() => go.to('Scan', { siteId, inspectionId: inspection.id })}
        />
      </Row>
      {ahead.map((next) => (
        <StopRow
          key={next.itemId}
          siteId={siteId}
          stop={next}
          result="pending"
          onPress={checklist.jumpTo}
        />
      ))}
    </Stack>
  );
}
