import { resultId } from '@emberseal/domain/inspections/model';
import { failOwedAnIssue } from '@emberseal/domain/inspections/results/fails';
import { suggestedIssue } from '@emberseal/domain/issues/suggested';
import { dotted } from '@emberseal/domain/text/dotted';

import { useCan, useClock } from '../../application/commands';
import { useRow, useSiteSummary } from '../../application/rows';
import { LoadingScreen } from '../../components/LoadingScreen';
import { NotForYouScreen } from '../../navigation/NotForYouScreen';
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
  if (!canRaise) return <NotForYouScreen />;
  if (item === undefined || result === undefined) {
    return <LoadingScreen title="New issue" />;
  }

  const pin = pinIn({ planId, x, y });
  const suggested = suggestedIssue(item, result, today);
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
      start={{
        ...suggested,
        title: given.title ?? suggested.title,
        description: given.description ?? suggested.description,
      }}
    />
  );
}
