import { useMemo } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { digestOf } from '@emberseal/domain/forms/digest';
import type { Template, Values } from '@emberseal/domain/forms/model';
import { findingProblems } from '@emberseal/domain/forms/validation';
import { withEdits } from '@emberseal/domain/merge/cells';

import { useWorkSites } from '../items/myWork';
import { useUnfinishedForms } from '../keptForms';
import { useIndex, useRow } from '../rows';
import { useMe, useWorkspace } from '../session';
import { useWorkedOut } from '../useWorkedOut';
import { useFollowed } from '../watching';
import { baseAnswers, typingShelf, type Typing } from './typing';

/** A saved draft counts as typing with no edits. */
export type Draft = Omit<Typing, 'templateId'> & { templateId?: string; unsaved: boolean };

export const useTypingShelf = () => typingShelf(useWorkspace());

/** Unsaved typing that the count of saved drafts does not cover. */
export function useTypingCount(): number {
  const records = useFollowed(useTypingShelf()).filter(
    ({ touchedAt, onOwnDraft }) => touchedAt && !onOwnDraft,
  );
  return records.length + useUnfinishedForms().length;
}

/** This user's saved drafts on every site, and their unsaved typing, the latest first. */
export function useMyDrafts(): readonly Draft[] | undefined {
  const me = useMe();
  const sites = useWorkSites();
  const unfinished = useIndex('unfinished');
  const typed = useFollowed(useTypingShelf());
  return useMemo(() => {
    if (!unfinished) return undefined;
    const siteIds = new Set(sites.map(({ site }) => site.id));
    const drafts = new Map<string, Draft>();
    for (const { id, siteId, recordId, number, by, at, sentBack } of unfinished) {
      if (sentBack || by.id !== me.id || !siteIds.has(siteId)) continue;
      drafts.set(id, {
        id,
        siteId,
        recordId,
        number,
        touchedAt: at,
        kind: 'edit',
        edits: [],
        unsaved: false,
      });
    }
    for (const typing of typed)
      if (typing.touchedAt) drafts.set(typing.id, { ...typing, unsaved: true });
    return [...drafts.values()].sort((a, b) => (b.touchedAt ?? 0) - (a.touchedAt ?? 0));
  }, [unfinished, typed, sites, me.id]);
}

function* weighingUp(template: Template, values: Values) {
  const problems = yield* findingProblems(template, values);
  return { template, values, problems, ...digestOf(template, values) };
}

/** What one draft holds and lacks. Only the rows on screen read their records. */
export function useDraftContent({ siteId, kind, recordId, templateId, edits }: Draft) {
  const record = useRow(siteId, 'records', recordId);
  const template = useRow(SHARED, 'templates', templateId ?? record?.templateId);
  const steps = useMemo(() => {
    if (!template || record === undefined) return undefined;
    return weighingUp(template, withEdits(baseAnswers(kind, template, record).values, edits));
  }, [template, record, kind, edits]);
  return useWorkedOut(steps);
}
