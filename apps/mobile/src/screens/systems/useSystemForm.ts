import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { detailsOf, type SystemDetails, type TestedSystem } from '@emberseal/domain/systems/model';

import { useCommands } from '../../application/commands';
import { systemProblems, type TypedSystem } from '../../application/systems/systemProblems';
import { notify, notifyError } from '../../components/notices';
import { useForm } from '../../components/useForm';

export type EditorProps = Readonly<{
  systemId: string;
  /** Left out for a new entry. */
  system?: TestedSystem;
  revising?: boolean;
  onSaved?: () => void;
  onClose: () => void;
}>;

const BLANK: SystemDetails = {
  maker: '',
  reference: '',
  revision: '',
  evidence: [],
  drawings: [],
  scope: [],
};

export function useSystemForm({ systemId, system, revising, onSaved, onClose }: EditorProps) {
  const { run, newId } = useCommands();
  const [initial] = useState((): TypedSystem => {
    const { scope, ...details } = system ? detailsOf(system) : BLANK;
    return {
      ...details,
      ...(revising && { revision: '' }),
      rows: scope.map((row) => ({ key: newId(), row })),
    };
  });

  const problems = (typed: TypedSystem) => systemProblems(typed, system, revising);
  const form = useForm({
    initial,
    problems,
    async onSubmit({ rows, ...typed }) {
      const details = { ...typed, scope: rows.map(({ row }) => row) };
      await run('system.save', SHARED, { systemId, basedOn: system?.version ?? 0, details });
      onClose();
      onSaved?.();
      notify(`${details.reference.trim()} saved`);
    },
  });

  // The form is long, so the field that is wrong may be out of sight.
  function save() {
    const problem = Object.values(problems(form.values)).find(Boolean);
    if (problem) notifyError(problem);
    form.submit.onPress();
  }

  return { ...form, submit: { ...form.submit, onPress: save } };
}
