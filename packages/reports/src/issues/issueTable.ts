import { dateText } from '@emberseal/domain/calendar/dates';
import type { Issue, Severity } from '@emberseal/domain/issues/model';
import { progressOf } from '@emberseal/domain/issues/progress';
import { PROGRESS_NAMES, SEVERITY_NAMES } from '@emberseal/domain/issues/wording';
import { byId } from '@emberseal/domain/lists/keyBy';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { heading, paragraph } from '../pdf/blocks';
import { TYPE, type Tone } from '../pdf/look';
import type { Pages } from '../pdf/Pages';
import type { Drawing } from '../pdf/pdfFile';
import { thumbnailCell } from '../pdf/photos';
import { quiet, strong, Table, TALLEST_START, toned, type Cell, type Inset } from '../pdf/Table';
import type { Source } from '../source';
import { dayText, placeText } from '../wording';
import { isLate } from './chooseIssues';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  critical: 'bad',
  high: 'bad',
  medium: 'waiting',
  low: 'neutral',
};

const COLUMNS = [
  { title: 'Photo', share: 82 },
  { title: 'Item and location', share: 92 },
  { title: 'Defect and remedy', share: 195 },
  { title: 'Severity', share: 50 },
  { title: 'Status', share: 96 },
];

/** As found, with the latest photo of it put right beneath. */
async function photosCell(pages: Pages, { values, evidence }: Issue): Promise<Inset | null> {
  const found = await thumbnailCell(pages, values.photos?.[0]);
  const mended = await thumbnailCell(pages, evidence.flatMap(({ photos }) => photos).at(-1));
  if (!mended) return found;
  const above = found ? found.height + 3 : 0;
  return {
    height: above + TYPE.label.leading + mended.height,
    draw(left, top, width) {
      found?.draw(left, top, width);
      pages.write('Evidence', left, top + above, TYPE.label);
      mended.draw(left, top + above + TYPE.label.leading, width);
    },
  };
}

function defectCell(source: Source, { values, evidence, createdBy, createdAt }: Issue): Cell {
  return [
    strong(values.title),
    values.description,
    values.remedy && `Remedy: ${values.remedy}`,
    quiet(`Raised by ${createdBy.name}, ${dayText(source, createdAt)}`),
    ...evidence.flatMap(({ note, photos, by, at }) => [
      `Evidence: ${dotted(note, photos.length > 0 && counted(photos.length, 'photo'))}`,
      quiet(`${by.name}, ${dayText(source, at)}`),
    ]),
  ];
}

function statusCell(source: Source, issue: Issue): Cell {
  const { values, closedAt, closedBy } = issue;
  const progress = PROGRESS_NAMES[progressOf(issue)];
  return [
    closedAt ? toned('good', progress) : strong(progress),
    closedAt !== null && `${dayText(source, closedAt)}, by ${closedBy?.name}`,
    isLate(source, issue) && toned('bad', 'Overdue'),
    values.dueDate && `Due ${dateText(values.dueDate)}`,
    quiet(values.assignee ? `Assigned to ${values.assignee.name}` : 'Unassigned'),
  ];
}

export async function* issueTable(pages: Pages, title: string, issues: readonly Issue[]): Drawing {
  const { source } = pages;
  heading(pages, title, issues.length ? TALLEST_START : undefined);
  if (issues.length === 0) paragraph(pages, 'None.', TYPE.quiet);
  await source.progress();
  const items = byId(source.items);
  const table = new Table(pages, COLUMNS, { padding: 6 });
  for (const [done, issue] of issues.entries()) {
    await source.progress({ message: 'Issues', done, total: issues.length });
    const item = items.get(issue.itemId ?? '');
    const { severity } = issue.values;
    table.row(
      await photosCell(pages, issue),
      [
        strong(item?.number ?? issue.itemNumber ?? 'Whole site'),
        item && placeText(source, item, item.current?.location),
      ],
      defectCell(source, issue),
      toned(SEVERITY_TONES[severity], SEVERITY_NAMES[severity]),
      statusCell(source, issue),
    );
    yield;
  }
}
