import { SHARED } from '@emberseal/domain/commands/collections';
import { issueWording } from '@emberseal/domain/forms/outcome';
import { resultId } from '@emberseal/domain/inspections/model';
import { failOwedAnIssue } from '@emberseal/domain/inspections/results/fails';
import { suggestedIssue } from '@emberseal/domain/issues/suggested';
import { dotted } from '@emberseal/domain/text/dotted';

import { useCan, useClock } from '../../application/commands';
import { useRow, useSiteSummary } from '../../application/rows';
import { LoadingScreen } from '../../components/LoadingScreen';
import { NoWriteAccess } from '../../components/NoWriteAccess';
import { pinIn } from '../../navigation/pinIn';
import type { ScreenProps } from '../../navigation/routes';
import { NewIssueForm } from './NewIssueForm';

export function NewIssueScreen({ route }: ScreenProps<'NewIssue'>) {
  const { siteId, itemId = null, planId, x, y, ...given } = route.params;
  const today = useClock().today();
  const canRaise = useCan('issue.raise', siteId);
  const site = useSiteSummary(siteId)?.site;
  const item = useRow(siteId, 'items', itemId);
  const inspectionId = given.inspectionId ?? (item && failOwedAnIssue(item)?.inspectionId) ?? null;
  const result = useRow(
    siteId,
    'results',
    inspectionId && itemId && resultId(inspectionId, itemId),
  );
  const failing = useRow(siteId, 'records', item?.current?.failing ? item.current.recordId : null);
  const template = useRow(SHARED, 'templates', failing?.templateId);
  if (!canRaise)
    return <NoWriteAccess title="New issue" refusal="You cannot raise issues on this site" />;
  if (item === undefined || result === undefined || [failing, template].includes(undefined)) {
    return <LoadingScreen title="New issue" />;
  }

  const pin = pinIn({ planId, x, y });
  const suggested = suggestedIssue(
    item,
    result,
    failing && template ? issueWording(template, failing.values) : null,
    today,
  );
  return (
    <NewIssueForm
      origin={{ siteId, itemId, inspectionId, pin }}
      subtitle={dotted(site?.name, item?.number)}
      keeping={{
        id: ['issue', siteId, itemId, planId, x, y].join('/'),
        siteId,
        title: item ? `${item.number} · New issue` : 'New issue',
        place: ['NewIssue', route.params],
      }}
      start={suggested}
    />
  );
}
