import { useMemo } from 'react';

import { itemsToInspect } from '@emberseal/domain/inspections/extent';
import type { Inspection } from '@emberseal/domain/inspections/model';
import { TYPE_NAMES } from '@emberseal/domain/inspections/wording';

import { useCan } from '../../application/commands';
import { useInspectionCommands } from '../../application/inspections/useInspectionCommands';
import { useItemsToDownload } from '../../application/items/downloads';
import { useRows, useSiteSummary } from '../../application/rows';
import { useWorkedOut } from '../../application/useWorkedOut';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DueBadge } from '../../components/inspections/DueBadge';
import { ReadyOffline } from '../../components/media/ReadyOffline';
import { Menu } from '../../components/Menu';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGo } from '../../navigation/useGo';
import { InspectionFacts } from './InspectionFacts';
import { useManagerActions } from './useManagerActions';
import { Workload } from './Workload';

type Props = Readonly<{ siteId: string; inspection: Inspection }>;

export function BeforeStart({ siteId, inspection }: Props) {
  const go = useGo();
  const summary = useSiteSummary(siteId);
  const actions = useManagerActions(siteId, inspection);
  const commands = useInspectionCommands(siteId, inspection);
  const canStart = useCan('inspection.start', siteId) && inspection.status === 'scheduled';
  const siteItems = useRows(siteId, 'items');
  const plans = useRows(siteId, 'plans');
  const items = useWorkedOut(
    useMemo(
      () => siteItems && plans && itemsToInspect(inspection, siteItems, plans),
      [inspection, siteItems, plans],
    ),
  );
  const downloading = useItemsToDownload(siteId);
  const title = TYPE_NAMES[inspection.type];

  async function start(itemIds: string[]) {
    await commands.start(itemIds);
    go.to('Inspection', { siteId, inspectionId: inspection.id });
  }

  return (
    <Screen
      title={title}
      subtitle={summary?.site.name}

      actions={actions.length > 0 && <Menu title={title} actions={actions} />}
      footer={
        canStart &&
        items && (
          <Button
            icon="play"
            label="Start inspection"
            onPress={() => start(items.map(({ id }) => id))}
          />
        )
      }
    >
      <Card>
        <Row>
          <DueBadge inspection={inspection} />
        </Row>
        {items && <Workload items={items} />}
      </Card>
      <ReadyOffline siteId={siteId} />
      <InspectionFacts siteId={siteId} inspection={inspection} />
      {canStart && downloading && (
        <Banner
          tone="waiting"
          message="This site is still downloading. If you start now, the checklist may lack items."
        />
      )}
      {canStart && (
        <Text variant="small" tone="muted">
          Starting puts these items on a checklist, in walking order. Several people can share it
          with no signal, and their results merge when they sync.
        </Text>
      )}
    </Screen>
  );
}
