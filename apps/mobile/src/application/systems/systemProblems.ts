import type { ScopeRow, SystemDetails, TestedSystem } from '@emberseal/domain/systems/model';
import { SCOPE_AMOUNTS, scopeLines } from '@emberseal/domain/systems/wording';

/** The key keeps a row's typing with it when the row above is removed. */
export type KeyedRow = Readonly<{ key: string; row: ScopeRow }>;

export type TypedSystem = Omit<SystemDetails, 'scope'> & { rows: KeyedRow[] };

const isWrong = (amount: number | undefined) => amount !== undefined && !(amount >= 0);

function rowProblem({ row }: KeyedRow, index: number) {
  const wrong = SCOPE_AMOUNTS.find(({ key }) => isWrong(row[key]));
  if (wrong) return `In scope row ${index + 1}, “${wrong.label}” must be a number, 0 or more.`;
  return (
    scopeLines(row).length === 0 &&
    `Scope row ${index + 1} is empty, so anything would fit it. Fill it in or remove it.`
  );
}

export function systemProblems(
  { maker, reference, revision, depth, rows }: TypedSystem,
  system?: TestedSystem,
  revising?: boolean,
) {
  const taken = [...(system?.earlier ?? []), ...(revising && system ? [system] : [])];
  return {
    maker: !maker.trim() && 'Type the maker.',
    reference: !reference.trim() && 'Type the reference.',
    revision:
      revising && !revision.trim()
        ? 'Name the new revision.'
        : taken.some((one) => one.revision === revision.trim()) && 'That revision exists already.',
    depth: isWrong(depth) && 'The depth must be a number, 0 or more.',
    rows: rows.map(rowProblem).find(Boolean),
  };
}
