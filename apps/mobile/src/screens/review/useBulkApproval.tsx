import { useState } from 'react';

import { figure } from '@emberseal/domain/text/counting';

import { useCommands } from '../../application/commands';
import { bulkLabel, moveAllOn } from '../../application/review/bulk';
import { useLongJob } from '../../application/useLongJob';
import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import { notify } from '../../components/notices';
import { ProgressSheet } from '../../components/ProgressSheet';
import type { TickedRecords } from './useTickedRecords';

/** The button for a selection, and what to show while and after it works. */
export function useBulkApproval({ entries, only }: TickedRecords) {
  const { runAll } = useCommands();
  const { progress, run, stop } = useLongJob();
  const [outcome, setOutcome] = useState<{ done: string; skipped: string }>();
  const step = bulkLabel(entries);

  const approve = () =>
    run(async ({ signal, onProgress }) => {
      const result = await moveAllOn(runAll, entries, {
        signal,
        onProgress: (done, total) => onProgress({ done, total }),
      });
      only([]);
      setOutcome(result);
      if (!result.skipped) notify(result.done);
    });

  const label = `${step} ${figure(entries.length)} selected`;
  const action: Action | false = step !== undefined && {
    label,
    icon: 'check-all',
    onPress: approve,
  };
  const skipped = outcome?.skipped ? (
    <Banner
      tone="waiting"
      title={outcome.done}
      message={outcome.skipped}
      action={{ label: 'Dismiss', onPress: () => setOutcome(undefined) }}
    />
  ) : null;
  const report = progress ? (
    <ProgressSheet
      {...progress}
      onCancel={stop}
      title="Saving your decisions"
      message={`${figure(progress.done)} of ${figure(progress.total)} records`}
    />
  ) : (
    skipped
  );
  return { action, report, underWay: Boolean(progress) };
}
