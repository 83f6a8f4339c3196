import type { Inspection } from '@emberseal/domain/inspections/model';

import { useCan } from '../commands';

export function useMayGiveResults(siteId: string, { status }: Inspection): boolean {
  return useCan('result.give', siteId) && status === 'in_progress';
}
