import type { IssueFilters } from '@emberseal/domain/issues/log';
import { SEVERITIES } from '@emberseal/domain/issues/model';
import { SEVERITY_NAMES } from '@emberseal/domain/issues/wording';
import { figure } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { figures, opening } from '../pdf/blocks';
import { pdfFile } from '../pdf/pdfFile';
import type { ReportFile } from '../request';
import type { Source } from '../source';
import { siteText } from '../wording';
import { chooseIssues, isLate, isOpen, issueParticulars } from './chooseIssues';
import { issueTable, SEVERITY_TONES } from './issueTable';

const TITLE = 'Issue list';

export function issueList(source: Source, filters: IssueFilters): ReportFile {
  const chosen = chooseIssues(source, source.issues, filters);
  const open = chosen.filter(isOpen);
  const closed = chosen.filter((issue) => !isOpen(issue));
  const late = open.filter((issue) => isLate(source, issue));
  const inTime = open.filter((issue) => !isLate(source, issue));

  return pdfFile(source, { title: TITLE, paper: 'portrait' }, async function* (pages) {
    pages.addPage();
    const lead = dotted(`${figure(open.length)} open`, `${figure(closed.length)} closed`);
    opening(pages, TITLE, lead, [
      ['Site', siteText(source)],
      ...issueParticulars(source, filters, { all: source.issues, chosen }),
    ]);
    figures(pages, [
      { value: late.length, label: 'Overdue', tone: 'bad' },
      ...SEVERITIES.map((severity) => ({
        value: open.filter(({ values }) => values.severity === severity).length,
        label: `${SEVERITY_NAMES[severity]}, open`,
        tone: SEVERITY_TONES[severity],
      })),
    ]);
    for (const [title, issues] of Object.entries({ Overdue: late, Open: inTime, Closed: closed })) {
      if (issues.length > 0) yield* issueTable(pages, title, issues);
    }
  });
}
