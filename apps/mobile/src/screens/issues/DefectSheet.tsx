import { SHARED } from '@emberseal/domain/commands/collections';
import { MOST_DEADLINE_DAYS } from '@emberseal/domain/issues/defects';
import { DEADLINE_DAYS, type Defect, type Severity } from '@emberseal/domain/issues/model';
import { wholeNumber, wholeNumberProblem } from '@emberseal/domain/text/wholeNumber';

import { useCommands } from '../../application/commands';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Choice } from '../../components/Choice';
import { SEVERITY_OPTIONS } from '../../components/issues/issueLooks';
import { notify } from '../../components/notices';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';

export function DefectSheet({
  defect,
  onClose,
}: Readonly<{ defect: Defect; onClose: () => void }>) {
  const { run } = useCommands();
  const { id: defectId, ...details } = defect;
  const isNew = defect.name === '';
  const form = useForm({
    initial: { ...details, days: String(details.days) },
    problems: ({ name, days }) => ({
      name: !name.trim() && 'Give the defect a name.',
      days: wholeNumberProblem(days, 0, MOST_DEADLINE_DAYS),
    }),
    async onSubmit(typed) {
      await run('defect.save', SHARED, { ...typed, defectId, days: wholeNumber(typed.days) });
      onClose();
    },
  });

  function chooseSeverity(severity: Severity) {
    const usual = wholeNumber(form.values.days) === DEADLINE_DAYS[form.values.severity];
    form.field('severity').onChange(severity);
    if (usual) form.field('days').onChange(String(DEADLINE_DAYS[severity]));
  }

  async function remove() {
    await run('defect.remove', SHARED, { defectId });
    notify(`${defect.name} removed`, {
      undo: () => run('defect.save', SHARED, { defectId, ...details }),
    });
    onClose();
  }

  return (
    <Sheet
      title={isNew ? 'New defect' : 'Edit defect'}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {!isNew && <Button variant="danger" label="Remove" onPress={remove} />}
          <Button label="Save" {...form.submit} />
        </ButtonRow>
      }
    >
      <TextField required label="Name" {...form.text('name')} />
      <Choice
        label="Severity"
        options={SEVERITY_OPTIONS}
        value={form.values.severity}
        onChange={chooseSeverity}
      />
      <TextField label="Remedy" {...form.text('remedy')} />
      <TextField
        required
        label="Deadline"
        unit="days"
        inputMode="numeric"
        help="Counted from the day it is found. Issues already raised keep their dates."
        {...form.text('days')}
      />
    </Sheet>
  );
}
