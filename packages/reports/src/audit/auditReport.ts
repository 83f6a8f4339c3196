import { dateText } from '@emberseal/domain/calendar/dates';
import { refuse } from '@emberseal/domain/commands/define';
import { extentText } from '@emberseal/domain/inspections/extent';
import type { Inspection, Verdict } from '@emberseal/domain/inspections/model';
import { summaryOf, type Summary } from '@emberseal/domain/inspections/summary';
import {
  coverageText,
  repeatText,
  RESULT_NAMES,
  TYPE_NAMES,
} from '@emberseal/domain/inspections/wording';
import { isFoundIn } from '@emberseal/domain/issues/progress';
import { present } from '@emberseal/domain/lists/present';
import { dotted } from '@emberseal/domain/text/dotted';

import { chooseIssues, isOpen } from '../issues/chooseIssues';
import { issueTable } from '../issues/issueTable';
import { paced } from '../paced';
import { figures, notice, opening, paragraph } from '../pdf/blocks';
import { GAP, TYPE } from '../pdf/look';
import type { Pages } from '../pdf/Pages';
import { pdfFile, type Drawing } from '../pdf/pdfFile';
import type { ReportFile } from '../request';
import type { Read, Source } from '../source';
import { dayText, madeText, siteText, type Particular } from '../wording';
import {
  addendaTable,
  changesTable,
  floorsTable,
  reasonsTable,
  RESULT_TONES,
  RESULTS,
  resultsTable,
} from './auditTables';

async function readAudit(read: Read, inspectionId: string) {
  const isOwn = (id: string) => id.startsWith(`${inspectionId}_`);
  const [inspection] = await read('inspections', (id) => id === inspectionId);
  if (!inspection) refuse('That inspection is not on this device.');
  const [checklists, results] = [await read('checklists', isOwn), await read('results', isOwn)];
  return { inspection, checklists, results };
}

function particularsOf(source: Source, inspection: Inspection, summary: Summary): Particular[] {
  const { extent, startedAt, completedAt, completedBy } = inspection;
  const { nextAuditDate } = source.site;
  const forms = new Map([...source.templates.values()].map(({ formId, name }) => [formId, name]));
  const named = [...source.buildings, ...[...forms].map(([id, name]) => ({ id, name }))];
  const repeat = repeatText(inspection.repeatMonths);
  const sample = `${extent.samplePercent}% of items, and all that failed or were not reached last time`;
  return present<Particular>([
    ['Site', siteText(source)],
    ['Scope', extentText(extent, named)],
    ['Sampling', extent.samplePercent < 100 ? sample : 'None: every item in scope was listed'],
    ['Team', inspection.teamName],
    ['Inspected by', summary.inspectors.map(({ name }) => name).join(', ') || 'Nobody yet'],
    startedAt !== null && ['Started', dayText(source, startedAt)],
    completedAt !== null && [
      'Finished',
      `${dayText(source, completedAt)}, by ${completedBy?.name}`,
    ],
    repeat && ['Repeats', repeat],
    ['Next annual audit', nextAuditDate ? dateText(nextAuditDate) : 'Not set'],
    ['Made by', madeText(source)],
  ]);
}

async function* drawAudit(pages: Pages, inspection: Inspection, summary: Summary): Drawing {
  const { source } = pages;
  const { id, type, status, dueDate } = inspection;
  const lead = dotted(`Due ${dateText(dueDate)}`, coverageText(summary.coverage));
  pages.addPage();
  opening(pages, TYPE_NAMES[type], lead, particularsOf(source, inspection, summary));
  if (status !== 'completed') {
    const state = status === 'cancelled' ? 'was cancelled' : 'is not finished';
    notice(pages, 'waiting', `This inspection ${state}. These are its results so far.`);
  }
  const counts = RESULTS.map((each) => ({
    value: summary.counts[each],
    label: RESULT_NAMES[each],
    tone: RESULT_TONES[each],
  }));
  figures(pages, counts);
  pages.y += GAP / 2;
  paragraph(pages, 'An item that could not be reached is never counted as passed.', TYPE.small);

  await paced(floorsTable(pages, summary), source.progress);
  await changesTable(pages, summary);
  await paced(reasonsTable(pages, summary), source.progress);

  const issues = chooseIssues(source, source.issues);
  await source.progress();
  const found = issues.filter((issue) => isFoundIn(issue, id));
  const others = issues.filter((issue) => isOpen(issue) && !isFoundIn(issue, id));
  yield* issueTable(pages, 'Issues raised or found again', found);
  if (others.length > 0) yield* issueTable(pages, 'Other open issues on this site', others);

  const given = (verdict: Verdict) =>
    summary.lines.filter(({ result }) => result.values.verdict === verdict);
  yield* resultsTable(pages, 'Items that failed', given('fail'));
  yield* resultsTable(pages, 'Items that could not be reached', summary.unreached);
  await paced(addendaTable(pages, summary), source.progress);
  yield* resultsTable(pages, 'Items that passed', given('pass'));
}

export async function auditReport(source: Source, inspectionId: string): Promise<ReportFile> {
  const { inspection, ...rows } = await source.atOnce(source.site.id, (read) =>
    readAudit(read, inspectionId),
  );
  const summary = await paced(summaryOf(inspection, { ...source, ...rows }), source.progress);
  const title = `${TYPE_NAMES[inspection.type]} report`;
  return pdfFile(source, { title, paper: 'portrait' }, (pages) =>
    drawAudit(pages, inspection, summary),
  );
}
