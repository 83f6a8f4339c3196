import defects from '../../../../data/starters/defects.json';
import { SHARED } from '../commands/collections';
import { DEADLINE_DAYS, SEVERITIES } from './model';

export const starterDefectRequests = SEVERITIES.flatMap((severity) =>
  defects[severity].map(({ id, name, remedy }) => ({
    type: 'defect.save' as const,
    scope: SHARED,
    payload: { defectId: id, name, severity, remedy, days: DEADLINE_DAYS[severity] },
  })),
);
