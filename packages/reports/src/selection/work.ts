import type { Author } from '@emberseal/domain/access/model';
import { fieldsOf } from '@emberseal/domain/forms/fields';
import type { Meaning, Template } from '@emberseal/domain/forms/model';
import { textOf } from '@emberseal/domain/forms/values';
import type { RecordState } from '@emberseal/domain/history/asAt';
import type { Move } from '@emberseal/domain/records/model';
import { stageOf } from '@emberseal/domain/workflows/stages';

import type { SiteRows } from '../source';
import { dayOf } from '../wording';
import type { Situation } from './standing';

/**
 * One visit to an item: an installation, a repair or a check. A correction changes its answers,
 * but not who did it or when it was first approved, so that it is never invoiced twice.
 */
export interface Work {
  /** As last corrected. */
  record: RecordState;
  template: Template;
  isFollowUp: boolean;
  isLatest: boolean;
  /** Null for an imported record. */
  installer: Author | null;
  installedOn: string | null;
  firstApproval: Move | null;
}

export const approvalOf = ({ final, moved }: RecordState) =>
  (final === 'accepted' && moved) || null;

export function answerMeaning(work: Pick<Work, 'template' | 'record'>, wanted: Meaning) {
  const field = fieldsOf(work.template).find(({ meaning }) => meaning === wanted);
  return field && textOf(work.record.values[field.key]);
}

/** The records of each visit. Visits, and the records within them, come newest first. */
function visitsIn({ standing, records }: Situation): RecordState[][] {
  const byId = new Map<unknown, RecordState>(records.map((record) => [record.id, record]));
  const visits: RecordState[][] = [];
  let versions: RecordState[] = [];
  for (let at = byId.get(standing.recordId); at; at = byId.get(at.follows?.recordId)) {
    if (versions.length === 0) visits.push(versions);
    versions.push(at);
    if (at.follows?.kind !== 'correction') versions = [];
  }
  return visits;
}

function workFrom(rows: SiteRows, versions: readonly RecordState[], isLatest: boolean): Work[] {
  const [record, first] = [versions[0], versions.at(-1)];
  const template = record && rows.templates.get(record.templateId);
  if (!template || !first) return [];
  const imported = first.status === 'imported';
  const answered = answerMeaning({ template, record }, 'installedOn');
  return [
    {
      record,
      template,
      isLatest,
      isFollowUp: first.follows !== null,
      installer: imported ? null : first.createdBy,
      installedOn: answered ?? (imported ? null : dayOf(rows, first.createdAt)),
      firstApproval: versions.map(approvalOf).findLast(Boolean) ?? null,
    },
  ];
}

/** Newest first. A draft gives way to the record that it follows, if there is one. */
export function workOn(rows: SiteRows, situation: Situation, withDrafts: boolean): Work[] {
  const all = visitsIn(situation);
  const submitted = all
    .map((versions) => versions.filter(({ status }) => status !== 'draft'))
    .filter((versions) => versions.length > 0);
  const shown = withDrafts || submitted.length === 0 ? all : submitted;
  return shown.flatMap((versions, index) => workFrom(rows, versions, index === 0));
}

export function stageText({ workflows }: SiteRows, record: RecordState): string {
  if (record.status !== 'submitted') return record.status === 'draft' ? 'Draft' : 'Imported';
  const workflow = workflows.find(({ id }) => id === record.workflowId);
  return (workflow && stageOf(workflow, record.stage)?.label) ?? '';
}
