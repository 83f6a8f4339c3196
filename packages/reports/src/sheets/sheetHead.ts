import { dateText } from '@emberseal/domain/calendar/dates';
import { digestOf } from '@emberseal/domain/forms/digest';
import { RESULT_NAMES } from '@emberseal/domain/inspections/wording';
import { SEVERITY_NAMES } from '@emberseal/domain/issues/wording';
import { isInstallation } from '@emberseal/domain/records/rules';
import { libraryOf, warningsFor } from '@emberseal/domain/systems/warnings';
import { present } from '@emberseal/domain/lists/present';
import { dotted } from '@emberseal/domain/text/dotted';

import { badge, notice, paragraph } from '../pdf/blocks';
import { GAP, INKS, TYPE, type Tone } from '../pdf/look';
import { MARKS } from '../pdf/marks';
import type { Pages } from '../pdf/Pages';
import type { Entry } from '../selection/select';
import { statusText } from '../selection/standing';
import { approvalOf, stageText } from '../selection/work';
import type { Source } from '../source';
import { dayText, placeText } from '../wording';

type Fact = [label: string, text: string, detail?: string | null];

function factsOf(source: Source, { standing: { lastResult, labelCode }, work }: Entry): Fact[] {
  const approval = work && approvalOf(work.record);
  return present<Fact>([
    work && [
      isInstallation(work.template) ? 'Installed by' : 'Recorded by',
      work.installer?.name ?? 'Not known (imported)',
      work.installedOn && dateText(work.installedOn),
    ],
    approval && [
      'Approved by',
      approval.by.name,
      dotted(dayText(source, approval.at), approval.self && 'own work'),
    ],
    !approval && ['Approval', 'Not approved', work && stageText(source, work.record)],
    lastResult
      ? ['Last inspection', RESULT_NAMES[lastResult.verdict], dayText(source, lastResult.at)]
      : ['Last inspection', 'None yet'],
    work && ['Form', work.template.name, `Version ${work.template.version}`],
    labelCode && ['Label', labelCode],
  ]);
}

function drawFacts(pages: Pages, facts: readonly Fact[]): void {
  const { left, y: top, width } = pages;
  const pitch = (width - GAP) / facts.length;
  const texts = facts.map(([, text]) => pages.wrap(text, pitch - GAP, TYPE.strong));
  const height = Math.max(...texts.map(({ length }) => length)) * TYPE.strong.leading + 34;
  pages.box({ left, top, width, height }, INKS.surface);
  facts.forEach(([label, , detail], index) => {
    const x = left + GAP + index * pitch;
    pages.write(label, x, top + 6, TYPE.small);
    const foot = pages.writeLines(texts[index] ?? [], x, top + 17, TYPE.strong);
    if (detail) pages.write(pages.fit(detail, pitch - GAP, TYPE.body), x, foot, TYPE.body);
  });
  pages.y += height + GAP / 2;
}

function defectsOf({ dossier: { item, issues } }: Entry): string[] {
  const open = issues
    .filter(({ status }) => status !== 'closed')
    .map(({ values: { title, severity, dueDate } }) =>
      dotted(
        `Open defect: ${title}`,
        SEVERITY_NAMES[severity],
        dueDate && `due ${dateText(dueDate)}`,
      ),
    );
  if (open.length > 0) return open;
  return present([
    item.openFails.length > 0 && 'Open defect: failed an inspection, and not yet put right.',
    item.current?.failing && 'Open defect: its latest record has a failing answer.',
  ]);
}

function noticesOf(source: Source, entry: Entry): [Tone, string[]][] {
  const { standing, work, unsynced } = entry;
  const library = libraryOf(source.systems);
  const warnings = present([
    ...(work ? warningsFor(work.template, work.record.values, library) : []),
    unsynced && 'This sheet includes work that has not synced yet.',
    !work && standing.recordId && 'Its record has not been downloaded to this device.',
  ]);
  const context = present([
    work && !work.isLatest && 'This is earlier work. Later work has been recorded on this item.',
    work?.isLatest &&
      work.record.id !== standing.recordId &&
      'A later draft on this item is left out.',
  ]);
  return [
    ['bad', defectsOf(entry)],
    ['waiting', warnings],
    ['neutral', context],
  ];
}

/** What it is and where, how it stands, who answers for it, and anything wrong with it. */
export function drawSheetHead(pages: Pages, entry: Entry): void {
  const { source } = pages;
  const { standing, work } = entry;
  const tone = standing.deleted ? 'neutral' : MARKS[standing.status].tone;
  let right = badge(pages, statusText(standing), tone, pages.left + pages.width);
  if (!work || !approvalOf(work.record)) right = badge(pages, 'Not approved', 'waiting', right);

  const room = work ? digestOf(work.template, work.record.values).location : '';
  paragraph(pages, dotted(standing.number, work?.template.name), TYPE.title, right - pages.left);
  paragraph(pages, placeText(source, standing, room) || 'No location', TYPE.lead);
  pages.y += 0.8 * GAP;
  drawFacts(pages, factsOf(source, entry));
  for (const [kind, lines] of noticesOf(source, entry)) {
    if (lines.length > 0) notice(pages, kind, lines.join('\n'));
  }
  pages.y += GAP / 2;
}
