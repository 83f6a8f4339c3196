import { RESULT_NAMES } from '@emberseal/domain/inspections/wording';
import { libraryOf, warningsFor } from '@emberseal/domain/systems/warnings';
import { present } from '@emberseal/domain/lists/present';

import type { Entry } from '../selection/select';
import { statusText } from '../selection/standing';
import { stageText } from '../selection/work';
import type { Source } from '../source';
import { dayOf, placeOf } from '../wording';
import { dateCell, type Cell } from './cells';

const dayCell = (source: Source, event?: { at: number } | null) =>
  event && dateCell(dayOf(source, event.at));

function workText({ work, standing }: Entry): string {
  if (!work) return standing.recordId ? 'Not downloaded' : 'Pinned defect';
  return present([
    work.isFollowUp ? 'Follow-up' : 'First record',
    work.record.follows?.kind === 'correction' && 'corrected',
    !work.isLatest && 'since replaced',
  ]).join(', ');
}

/** The register's columns that come before the answers. */
const COLUMNS: Record<string, (entry: Entry, source: Source) => Cell> = {
  Number: ({ standing }) => standing.number,
  Building: ({ standing }, source) => placeOf(source, standing).building,
  Level: ({ standing }, source) => placeOf(source, standing).level,
  Plan: ({ standing }, source) => placeOf(source, standing).plan?.name,
  Form: ({ work }) => work?.template.name,
  Work: workText,
  Status: ({ standing }) => statusText(standing),
  Stage: ({ work }, source) => work && stageText(source, work.record),
  Installer: ({ work }) => work?.installer?.name,
  'Installed on': ({ work }) => dateCell(work?.installedOn),
  'Approved by': ({ work }) => work?.firstApproval?.by.name,
  'Approved on': ({ work }, source) => dayCell(source, work?.firstApproval),
  'Latest result': ({ standing: { lastResult } }) => lastResult && RESULT_NAMES[lastResult.verdict],
  'Inspected on': ({ standing }, source) => dayCell(source, standing.lastResult),
  'Open issues': ({ standing }) => standing.openIssues,
  Warnings: ({ work }, { systems }) =>
    work && warningsFor(work.template, work.record.values, libraryOf(systems)).join(' '),
  'Label code': ({ standing }) => standing.labelCode,
  Synced: ({ unsynced }) => (unsynced ? 'No' : 'Yes'),
};

export const ITEM_HEADERS = Object.keys(COLUMNS);

export const itemCells = (source: Source, entry: Entry) =>
  Object.values(COLUMNS).map((cell) => cell(entry, source));
