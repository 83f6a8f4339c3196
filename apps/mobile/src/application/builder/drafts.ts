import { useEffect, useMemo } from 'react';

import type { FormDesign } from '@emberseal/domain/forms/model';
import { byName } from '@emberseal/domain/text/compareText';
import type { WorkflowDesign } from '@emberseal/domain/workflows/model';

import { openDrafts } from '../../sync/BuilderDrafts';
import type { DraftKind } from '../../sync/keptDrafts';
import { useWorkspace } from '../session';
import { useIsOffline } from '../syncState';
import { useFollowed } from '../watching';

export type { DraftKind };

export type Design<K extends DraftKind> = { form: FormDesign; workflow: WorkflowDesign }[K];

export interface Draft<K extends DraftKind> {
  /** The published version that it began from, or 0 where there was none. */
  basedOn: number;
  design: Design<K>;
}

export const readDraft = <K extends DraftKind>(json: string): Draft<K> => JSON.parse(json);

/** The user's drafts of one kind, with those from their other devices as they arrive. */
export function useOpenDrafts(kind: DraftKind) {
  const { builderDrafts } = useWorkspace();
  const offline = useIsOffline();
  useEffect(() => {
    if (!offline) void builderDrafts.mirror();
  }, [builderDrafts, offline]);
  const kept = useFollowed(builderDrafts.shelf);
  return useMemo(() => openDrafts(kept, kind), [kept, kind]);
}

export function useStartDraft<K extends DraftKind>(kind: K) {
  const { builderDrafts } = useWorkspace();
  return (id: string, design: Design<K>) => builderDrafts.save(kind, id, { basedOn: 0, design });
}

export interface Listed<K extends DraftKind, Published> {
  id: string;
  name: string;
  published?: Published;
  draft?: Design<K>;
}

/** What is published and what is only drafted, as one list by name. */
export function useListed<K extends DraftKind, Published extends { id: string; name: string }>(
  kind: K,
  rows: readonly Published[] | undefined,
): Listed<K, Published>[] | undefined {
  const drafts = useOpenDrafts(kind);
  return useMemo(() => {
    if (!rows) return undefined;
    const listed = new Map<string, Listed<K, Published>>(
      rows.map((row) => [row.id, { id: row.id, name: row.name, published: row }]),
    );
    for (const [id, json] of drafts) {
      const draft = readDraft<K>(json).design;
      listed.set(id, { id, name: draft.name.trim() || 'Untitled', ...listed.get(id), draft });
    }
    return [...listed.values()].sort(byName);
  }, [rows, drafts]);
}
