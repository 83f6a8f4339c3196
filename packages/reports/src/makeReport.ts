import { refuse } from '@emberseal/domain/commands/define';

import { auditReport } from './audit/auditReport';
import { inLargeChunks } from './chunks';
import { issueList } from './issues/issueList';
import { blankLabels, itemLabels, labelSheets } from './labels/labelSheets';
import { handoverPack } from './pack/handoverPack';
import { numberedPlans, plansWithin } from './plan/numberedPlan';
import type { Filters, ReportFile, ReportRequest } from './request';
import { leftOutText } from './selection/describe';
import { select, type Selection } from './selection/select';
import { recordSheets } from './sheets/recordSheets';
import type { Source } from './source';
import { issueLog } from './spreadsheets/issueLog';
import { register } from './spreadsheets/register';

async function selectSome(source: Source, filters: Filters): Promise<Selection> {
  const selection = await select(source, filters);
  if (selection.items.length === 0) refuse('No items match, so there is nothing to report.');
  return selection;
}

async function filesFor(
  source: Source,
  request: ReportRequest,
): Promise<Iterable<ReportFile> | AsyncIterable<ReportFile>> {
  switch (request.kind) {
    case 'sheets':
      return recordSheets(source, await selectSome(source, request.filters));
    case 'plan': {
      const plans = plansWithin(source, request.filters);
      if (plans.length === 0) refuse('No plan matches, so there is nothing to report.');
      return [numberedPlans(source, await select(source, request.filters), plans)];
    }
    case 'audit':
      return [await auditReport(source, request.inspectionId)];
    case 'issueList':
      return [issueList(source, request.filters)];
    case 'issueLog':
      return [await issueLog(source, request.filters, request.format)];
    case 'register':
      return [await register(source, await selectSome(source, request.filters), request.format)];
    case 'labels': {
      const selection = await selectSome(source, request.filters);
      const labels = itemLabels(source, selection);
      return [labelSheets(source, labels, request.layout, leftOutText(selection))];
    }
    case 'blanks': {
      const labels = blankLabels(source, request.batchId, request.count);
      return [labelSheets(source, labels, request.layout)];
    }
    case 'pack': {
      const filters = { ...request.filters, earlierWork: true };
      return handoverPack(source, await selectSome(source, filters));
    }
  }
}

/** The last step is a last chance to cancel before the file is handed on. */
async function* contentOf(source: Source, { content }: ReportFile) {
  yield* inLargeChunks(content);
  await source.progress({ message: 'Finishing', done: 1, total: 1 });
}

/** The files of a report. Read each to its end before asking for the next. */
export async function* makeReport(source: Source, request: ReportRequest) {
  for await (const file of await filesFor(source, request)) {
    yield { ...file, content: contentOf(source, file) } satisfies ReportFile;
  }
}
