import { useRef } from 'react';

import { issueWording, outcomeOf } from '@emberseal/domain/forms/outcome';

import { useInspectionRequests } from '../../application/inspections/useInspectionRequests';
import type { Editing } from '../../application/record/Editing';
import { confirm } from '../../components/dialogs';
import { haptic } from '../../components/haptics';
import { notify } from '../../components/notices';
import { useGo } from '../../navigation/useGo';

export type SaveOrDiscardProps = Readonly<{
  editing: Editing;
  inspectionId?: string;
  onSaved: (wasSubmitted: boolean) => void;
  onDiscarded: () => void;
}>;

/** The two ways that filling in a form ends. Leaving the screen is neither: the typing is kept. */
export function useSaveOrDiscard({
  editing,
  inspectionId,
  onSaved,
  onDiscarded,
}: SaveOrDiscardProps) {
  const { id: itemId, siteId, kind, place } = editing.began;
  const go = useGo();
  const inspectionRequests = useInspectionRequests(
    siteId,
    inspectionId ?? editing.began.inspectionId,
    itemId,
  );
  const ended = useRef(false);

  async function save(submit: boolean) {
    const { template } = editing.look.get();
    const { values, wasSubmitted } = editing;
    const outcome = submit && template.check ? outcomeOf(template, values) : { verdict: null };
    const number = await editing.save(
      submit,
      inspectionRequests({ isNew: kind === 'new', ...outcome }),
    );
    if (ended.current) return;
    ended.current = true;
    haptic('success');

    // An inspection's checklist makes its own offer for a failed check.
    const wording =
      submit &&
      !wasSubmitted &&
      !(inspectionId && outcome.verdict) &&
      issueWording(template, values);
    const question = {
      title: `Raise an issue for ${number}?`,
      confirmLabel: 'Raise issue',
      cancelLabel: 'Not now',
    };
    const raise = wording && (await confirm({ ...question, message: wording.description }));
    // The plan has a bar of its own for an item just saved.
    if (!place?.pin && !place?.labelCode)
      notify(`${number} ${submit && !wasSubmitted ? 'submitted' : 'saved'}`);
    onSaved(wasSubmitted);
    if (raise) go.to('NewIssue', { siteId, itemId, inspectionId });
  }

  async function discard() {
    const question = {
      title: kind === 'edit' ? 'Discard your changes?' : 'Discard this record?',
      message: 'The answers and photos that you have not saved will be lost.',
      confirmLabel: 'Discard',
      danger: true,
    };
    if (editing.look.get().touched && !(await confirm(question))) return;
    await editing.discard();
    onDiscarded();
  }

  return { save, discard };
}
