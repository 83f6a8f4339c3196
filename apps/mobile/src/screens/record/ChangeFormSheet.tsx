import { answersTo } from '@emberseal/domain/forms/answers';
import { fieldsOf } from '@emberseal/domain/forms/fields';

import { useFormsOnOffer } from '../../application/forms/library';
import type { Editing } from '../../application/record/Editing';
import { useTemplateLoader } from '../../application/record/useOpening';
import { useWatched } from '../../application/watching';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { confirm } from '../../components/dialogs';
import { namedOption } from '../../components/options';

export function ChangeFormSheet({
  editing,
  onClose,
}: Readonly<{ editing: Editing; onClose: () => void }>) {
  const { template: from } = useWatched(editing.look);
  const forms = useFormsOnOffer() ?? [];
  const loadTemplate = useTemplateLoader();

  async function change(formId: string) {
    const template = await loadTemplate(formId);
    if (!template || template.id === from.id) return;
    const kept = editing.valuesOn(template);
    const lost = answersTo(fieldsOf(from), editing.values).filter(
      ({ field }) => !(field.key in kept),
    );
    const message = `These answers have no place on it: ${lost.map(({ label }) => label).join(', ')}.`;
    const question = { title: `Change to ${template.name}?`, message, confirmLabel: 'Change form' };
    if (lost.length === 0 || (await confirm(question))) await editing.changeForm(template);
  }

  return (
    <ChoiceSheet
      title="Change form"
      options={forms.map(namedOption)}
      selected={[from.formId]}
      onPick={change}
      onClose={onClose}
    />
  );
}
