import { useMemo } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { evidenceOf, stillToCome } from '@emberseal/domain/records/evidence';
import type { Evidence, ItemRecord } from '@emberseal/domain/records/model';
import { libraryOf, warningsFor } from '@emberseal/domain/systems/warnings';

import { useIsAwaited } from '../media/useFilesToCome';
import { useRow, useRows } from '../rows';

/** How many of these attachments are still on their author's device. */
export function useStillToCome(siteId: string, evidence: Evidence | undefined): number {
  return stillToCome(evidence ?? [], useIsAwaited(siteId)).length;
}

/** What would need a reason if the record were approved now. */
export function useConcerns(siteId: string, record: ItemRecord | null) {
  const { templateId, values } = record ?? {};
  const template = useRow(SHARED, 'templates', templateId);
  const systems = useRows(SHARED, 'systems');
  const { warnings = [], evidence } = useMemo(() => {
    if (!template || !systems || !values) return {};
    return {
      warnings: warningsFor(template, values, libraryOf(systems)),
      evidence: evidenceOf(template, values),
    };
  }, [template, systems, values]);
  return { warnings, filesToCome: useStillToCome(siteId, evidence) };
}
