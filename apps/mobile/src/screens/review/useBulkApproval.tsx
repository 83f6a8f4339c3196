import { useState } from 'react';

import { figure } from '@emberseal/domain/text/counting';

import { useCommands } from '../../application/commands';
import { bulkDeed, moveAllOn } from '../../application/review/bulk';
import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import { notify } from '../../components/notices';
import { ProgressSheet } from '../../components/ProgressSheet';
import type { Selection } from './useSelection';

type Progress = Readonly<{ done: number; total: number; onCancel: () => void }>;

/** The button for a selection, and what to show while and after it works. */
export function useBulkApproval({ entries, only }: Selection) {
  const { runAll } = useCommands();
  const [progress, setProgress] = useState<Progress>();
  const [outcome, setOutcome] = useState<{ done: string; skipped: string }>();
  const deed = bulkDeed(entries);

  async function approve() {
    const stop = new AbortController();
    try {
      const result = await moveAllOn(runAll, entries, {
        signal: stop.signal,
        onProgress: (done, total) => setProgress({ done, total, onCancel: () => stop.abort() }),
      });
      only([]);
      setOutcome(result);
      if (!result.skipped) notify(result.done);
    } finally {
      setProgress(undefined);
    }
  }

  const label = `${deed} ${figure(entries.length)} selected`;
  const action: Action | false = deed !== undefined && {
    label,
    icon: 'check-all',
    onPress: approve,
  };
  const report = progress ? (
    <ProgressSheet
      {...progress}
      title="Saving your decisions"
      message={`${figure(progress.done)} of ${figure(progress.total)} records`}
    />
  ) : outcome?.skipped ? (
    <Banner
      tone="waiting"
      title={outcome.done}
      message={outcome.skipped}
      action={{ label: 'Dismiss', onPress: () => setOutcome(undefined) }}
    />
  ) : null;
  return { action, report };
}
