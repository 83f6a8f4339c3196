import { dateText } from '@emberseal/domain/calendar/dates';
import { counted } from '@emberseal/domain/text/counting';

import { Banner } from '../../../components/Banner';
import { ResultsBar } from '../../../components/inspections/ResultsBar';
import type { PartProps } from './useChecklist';

/** How far the inspection has got, and anything that concerns it as a whole. */
export function Progress({ checklist }: PartProps) {
  const { inspection, counts, working, commands } = checklist;
  const { unlisted } = checklist.walk;
  return (
    <>
      <ResultsBar counts={counts} />
      {inspection.completedAt !== null && (
        <Banner
          tone="neutral"
          icon="lock-outline"
          message={`Finished ${dateText(inspection.completedAt)}, so it can no longer be changed.`}
        />
      )}
      {inspection.status === 'cancelled' && (
        <Banner
          tone="waiting"
          message="This inspection was cancelled. Its results are kept, and a manager can reinstate it."
        />
      )}
      {working && inspection.type === 'annual_audit' && unlisted.length > 0 && (
        <Banner
          message={`The site has ${counted(unlisted.length, 'item')} that this checklist lacks.`}
          action={{ label: 'Add', onPress: () => commands.add(unlisted.map(({ id }) => id)) }}
        />
      )}
    </>
  );
}
