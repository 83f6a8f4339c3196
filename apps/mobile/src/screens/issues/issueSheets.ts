import { useState } from 'react';

import type { Issue } from '@emberseal/domain/issues/model';

import { useKeptForms } from '../../application/keptForms';
import type { Keeping } from '../../components/useKeptForm';

type SheetName = 'edit' | 'evidence' | 'ready' | 'close';

const keptId = (name: SheetName, issueId: string) => `${name}/${issueId}`;

export function sheetKeeping(name: SheetName, siteId: string, { id, values }: Issue): Keeping {
  return {
    id: keptId(name, id),
    siteId,
    title: `${values.title} · ${name === 'edit' ? 'Changes' : 'Resolution'}`,
    place: ['Issue', { siteId, issueId: id }],
  };
}

/** Which of these sheets is open. One that was left unfinished opens again by itself. */
export function useIssueSheet<Name extends SheetName>(issueId: string, ...names: Name[]) {
  const shelf = useKeptForms();
  return useState(() => names.find((name) => shelf.find(keptId(name, issueId))));
}
