import { dateText } from '@emberseal/domain/calendar/dates';
import { TYPE_NAMES } from '@emberseal/domain/inspections/wording';
import type { Issue } from '@emberseal/domain/issues/model';
import { dotted } from '@emberseal/domain/text/dotted';

import { useRow } from '../../application/rows';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PlanExtract } from '../../components/plans/PlanExtract';
import { useGo } from '../../navigation/useGo';

const EXTRACT_HEIGHT = 160;

export function IssueLinks({ siteId, issue }: Readonly<{ siteId: string; issue: Issue }>) {
  const go = useGo();
  const item = useRow(siteId, 'items', issue.itemId);
  const plan = useRow(siteId, 'plans', item?.pin?.planId);
  const inspection = useRow(siteId, 'inspections', issue.inspectionId);
  if (!item && !inspection) return null;
  return (
    <>
      {item?.pin && (
        <PlanExtract siteId={siteId} pin={item.pin} itemId={item.id} height={EXTRACT_HEIGHT} />
      )}
      <Card rows>
        {item && (
          <ListRow
            icon="file-document-outline"
            title={item.number}
            subtitle={dotted(
              item.current?.formName ?? 'No work recorded yet',
              item.current?.location,
            )}
            onPress={() => go.to('Record', { siteId, itemId: item.id })}
          />
        )}
        {item && plan && (
          <ListRow
            icon="map-outline"
            title="Show on the plan"
            subtitle={plan.name}
            onPress={() => go.to('Plan', { siteId, planId: plan.id, itemId: item.id })}
          />
        )}
        {inspection && (
          <ListRow
            icon="clipboard-check-outline"
            title={TYPE_NAMES[inspection.type]}
            subtitle={dateText(inspection.startedAt ?? inspection.dueDate)}
            onPress={() => go.to('InspectionSummary', { siteId, inspectionId: inspection.id })}
          />
        )}
      </Card>
    </>
  );
}
