import { systemName } from '@emberseal/domain/systems/model';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { openDefects } from '../issues/chooseIssues';
import { issueTable } from '../issues/issueTable';
import { figures, heading, opening, paragraph } from '../pdf/blocks';
import { GAP, TYPE } from '../pdf/look';
import { statusCounts } from '../pdf/marks';
import type { Pages } from '../pdf/Pages';
import { pdfFile } from '../pdf/pdfFile';
import { quiet, Table } from '../pdf/Table';
import type { ReportFile } from '../request';
import { numbersText, particularsOf } from '../selection/describe';
import { hasOpenDefect, standingOf } from '../selection/standing';
import type { Source } from '../source';
import { dayText, siteText, type Particular } from '../wording';
import { MAINTENANCE_ADVICE, NO_SITE_DOCUMENTS, STANDING_OF_PACK } from './advice';
import type { PackPlan } from './volumes';

const RECEIPT_LINES = ['Name', 'Position', 'Organisation', 'Signature', 'Date'];
const RECEIPT_HEIGHT = 230;

export function packParticulars(source: Source, { selection }: PackPlan): Particular[] {
  const defective = selection.items.filter((item) => hasOpenDefect(standingOf(item)));
  const numbers = numbersText(defective.map(({ number }) => number));
  return [...particularsOf(source, selection), ['Items with open defects', numbers || 'None']];
}

function list(pages: Pages, title: string, lines: readonly string[], none = ''): void {
  heading(pages, title);
  const table = new Table(pages, [{ share: 1 }]);
  for (const line of lines) table.row(line);
  if (lines.length === 0) paragraph(pages, none, TYPE.quiet);
}

function receipt(pages: Pages, volumes: number): void {
  const { source } = pages;
  heading(pages, 'Receipt', RECEIPT_HEIGHT);
  const pack = `the handover pack for ${siteText(source)}, dated ${dayText(source, source.now)}`;
  paragraph(pages, `Received: ${pack}, in ${counted(volumes, 'volume')}.`, TYPE.body);
  pages.y += GAP;
  const columns = [
    { share: 16 },
    { title: 'Handed over by', share: 42 },
    { title: 'Received for the responsible person by', share: 42 },
  ];
  const table = new Table(pages, columns, { padding: GAP });
  for (const line of RECEIPT_LINES) table.row(quiet(line));
}

export function handoverSummary(source: Source, plan: PackPlan): ReportFile {
  const { selection, volumes, systems } = plan;
  return pdfFile(source, { title: 'Handover summary', paper: 'portrait' }, async function* (pages) {
    const lead = dotted(counted(selection.items.length, 'item'), counted(volumes.length, 'volume'));
    const documents = source.site.documents.map(({ name }) => name);
    pages.addPage();
    opening(pages, 'Fire stopping handover', lead, packParticulars(source, plan));
    figures(pages, statusCounts(selection.items));
    pages.y += GAP;
    paragraph(pages, STANDING_OF_PACK, TYPE.quiet);
    yield* issueTable(pages, 'Open issues', openDefects(source));
    list(pages, 'Tested systems used', systems.map(systemName), 'None from the library.');
    list(pages, 'Installer’s credentials and site documents', documents, NO_SITE_DOCUMENTS);
    list(pages, 'Looking after the fire stopping', MAINTENANCE_ADVICE);
    receipt(pages, volumes.length);
  });
}
