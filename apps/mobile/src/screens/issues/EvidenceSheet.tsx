import { dateText } from '@emberseal/domain/calendar/dates';
import type { Issue } from '@emberseal/domain/issues/model';
import { EVIDENCE_NEEDED, isEvidence } from '@emberseal/domain/issues/resolving';

import { useCommands } from '../../application/commands';
import { evidenceRequests, type Proof, type Purpose } from '../../application/issues/evidence';
import { FormSheet } from '../../components/FormSheet';
import { PhotosField } from '../../components/issues/PhotosField';
import { notify } from '../../components/notices';
import { TextField } from '../../components/TextField';
import { useKeptForm } from '../../components/useKeptForm';
import { sheetKeeping } from './issueSheets';
import { useWorkOn } from './useWorkOn';

const WORDING = {
  evidence: { title: 'Add evidence', button: 'Save evidence', done: 'Evidence added' },
  ready: { title: 'Ready to close', button: 'Mark ready', done: 'Marked ready to close' },
  close: { title: 'Close this issue', button: 'Close issue', done: 'Issue closed' },
};

type Props = Readonly<{ purpose: Purpose; siteId: string; issue: Issue; onClose: () => void }>;

export function EvidenceSheet({ purpose, siteId: scope, issue, onClose }: Props) {
  const { runAll } = useCommands();
  const { title, button, done } = WORDING[purpose];
  const optional = purpose !== 'evidence' && issue.evidence.length > 0;
  const work = useWorkOn(scope, issue);
  // Whoever has just recorded the repair, with its photos, need not describe it again.
  const note =
    purpose === 'ready' && !optional && work?.record.status === 'submitted'
      ? `See the ${work.digest.formName} record of ${dateText(work.record.createdAt)}.`
      : '';
  const keeping = { ...sheetKeeping(purpose, scope, issue), onEnd: onClose };
  const form = useKeptForm<Proof>(keeping, {
    initial: { note, photos: [] },
    problems: (proof) => ({ note: !optional && !isEvidence(proof) && EVIDENCE_NEEDED }),
    async onSubmit(proof) {
      await runAll(evidenceRequests(purpose, scope, issue.id, proof));
      notify(done);
    },
  });
  return (
    <FormSheet
      title={title}
      subtitle={issue.values.title}
      form={form}
      onClose={form.end}
      submitLabel={button}
    >
      <TextField
        multiline
        label="Resolution note"
        help={
          optional ? 'The issue already has evidence, so this is optional.' : 'Say what was done.'
        }
        {...form.text('note')}
      />
      <PhotosField
        siteId={scope}
        label="Resolution photos"
        slot={form.slot}
        {...form.field('photos')}
      />
    </FormSheet>
  );
}
