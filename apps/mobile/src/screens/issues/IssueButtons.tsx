import type { Issue } from '@emberseal/domain/issues/model';
import { progressOf } from '@emberseal/domain/issues/progress';

import { useCan, useCommands } from '../../application/commands';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { askReason } from '../../components/dialogs';
import { EvidenceSheet } from './EvidenceSheet';
import { useIssueSheet } from './issueSheets';

export function IssueButtons({ siteId, issue }: Readonly<{ siteId: string; issue: Issue }>) {
  const { run } = useCommands();
  const canClose = useCan('issue.close', siteId);
  const [purpose, setPurpose] = useIssueSheet(issue.id, 'ready', 'close');
  const issueId = issue.id;
  const progress = progressOf(issue);

  async function reopen() {
    const reason = await askReason({
      title: 'Reopen this issue?',
      message: 'Closing it again will need new evidence.',
      confirmLabel: 'Reopen',
    });
    if (reason) await run('issue.reopen', siteId, { issueId, reason });
  }

  const nextStep = {
    open: { label: 'Start work', onPress: () => run('issue.start', siteId, { issueId }) },
    in_progress: { label: 'Mark ready', onPress: () => setPurpose('ready') },
    ready: {
      label: 'Not ready',
      onPress: () => run('issue.ready', siteId, { issueId, ready: false }),
    },
    closed: { label: 'Reopen issue', onPress: reopen },
  }[progress];

  return (
    <>
      <ButtonRow>
        <Button variant={canClose || progress === 'ready' ? 'outlined' : 'filled'} {...nextStep} />
        {canClose && progress !== 'closed' && (
          <Button icon="check" label="Close issue" onPress={() => setPurpose('close')} />
        )}
      </ButtonRow>
      {purpose && (
        <EvidenceSheet
          purpose={purpose}
          siteId={siteId}
          issue={issue}
          onClose={() => setPurpose(undefined)}
        />
      )}
    </>
  );
}
