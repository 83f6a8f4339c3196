import { useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import {
  detailsOf,
  type ScopeRow,
  type SystemDetails,
  type TestedSystem,
} from '@emberseal/domain/systems/model';
import { SCOPE_AMOUNTS, scopeLines } from '@emberseal/domain/systems/wording';

import { useCommands } from '../../application/commands';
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

/** The key keeps a row's typing with it when the row above is removed. */
export type KeyedRow = Readonly<{ key: string; row: ScopeRow }>;

type Typed = Omit<SystemDetails, 'scope'> & { rows: KeyedRow[] };

const BLANK: SystemDetails = {
  maker: '',
  reference: '',
  revision: '',
  evidence: [],
  drawings: [],
  scope: [],
};

const isWrong = (amount: number | undefined) => amount !== undefined && !(amount >= 0);

function rowProblem({ row }: KeyedRow, index: number) {
  const wrong = SCOPE_AMOUNTS.find(({ key }) => isWrong(row[key]));
  if (wrong) return `In scope row ${index + 1}, “${wrong.label}” must be a number, 0 or more.`;
  return (
    scopeLines(row).length === 0 &&
    `Scope row ${index + 1} is empty, so anything would fit it. Fill it in or remove it.`
  );
}

export function useSystemForm({ systemId, system, revising, onSaved, onClose }: EditorProps) {
  const { run, newId } = useCommands();
  const [initial] = useState((): Typed => {
    const { scope, ...details } = system ? detailsOf(system) : BLANK;
    return {
      ...details,
      ...(revising && { revision: '' }),
      rows: scope.map((row) => ({ key: newId(), row })),
    };
  });
  const taken = [...(system?.earlier ?? []), ...(revising && system ? [system] : [])];

  const problems = ({ maker, reference, revision, depth, rows }: Typed) => ({
    maker: !maker.trim() && 'Type the maker.',
    reference: !reference.trim() && 'Type the reference.',
    revision:
      revising && !revision.trim()
        ? 'Name the new revision.'
        : taken.some((one) => one.revision === revision.trim()) && 'That revision exists already.',
    depth: isWrong(depth) && 'The depth must be a number, 0 or more.',
    rows: rows.map(rowProblem).find(Boolean),
  });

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
