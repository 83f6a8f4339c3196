import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { VERDICTS, type Counts, type Verdict } from '@emberseal/domain/inspections/model';
import type { Summary, SummaryLine } from '@emberseal/domain/inspections/summary';
import { RESULT_NAMES, totalsOf } from '@emberseal/domain/inspections/wording';
import { keyBy } from '@emberseal/domain/lists/keyBy';
import type { Steps } from '@emberseal/domain/lists/steps';
import { figure } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { heading } from '../pdf/blocks';
import type { Tone } from '../pdf/look';
import type { Pages } from '../pdf/Pages';
import type { Drawing } from '../pdf/pdfFile';
import { THUMBNAIL_HEIGHT, thumbnailCell } from '../pdf/photos';
import { strong, Table, toned, type Column } from '../pdf/Table';
import { inReadingOrder } from '../selection/select';

export const RESULTS = [...VERDICTS, 'pending'] as const;

export const RESULT_TONES: Record<keyof Counts, Tone> = {
  pass: 'good',
  fail: 'bad',
  not_accessible: 'neutral',
  pending: 'waiting',
};

const countColumn = (title: string): Column => ({ title, share: 13, align: 'right' });

const verdictCell = (verdict: Verdict) => toned(RESULT_TONES[verdict], RESULT_NAMES[verdict]);

export function* floorsTable(pages: Pages, { floors, counts }: Summary): Steps<void> {
  const cells = (of: Counts) =>
    [...RESULTS.map((each) => of[each]), totalsOf(of).total].map(figure);
  const titles = [...RESULTS.map((each) => RESULT_NAMES[each]), 'Total'];
  heading(pages, 'Results by floor');
  const table = new Table(pages, [{ title: 'Floor', share: 35 }, ...titles.map(countColumn)]);
  for (const floor of floors) yield table.row(floor.name, ...cells(floor.counts));
  table.row(strong('All floors'), ...cells(counts).map(strong));
}

export async function changesTable(pages: Pages, summary: Summary): Promise<void> {
  const changes = Object.entries({
    'Newly failed': summary.newlyFailed,
    'Still failing': summary.stillFailing,
    'Put right': summary.putRight,
    ...(summary.disputed.length > 0 && { 'Passed, but another’s fail stands': summary.disputed }),
  });
  if (changes.every(([, lines]) => lines.length === 0)) return;
  heading(pages, 'Changes since the last inspection');
  const table = new Table(pages, [
    { title: 'Change', share: 24 },
    countColumn('Items'),
    { title: 'Numbers', share: 63 },
  ]);
  for (const [name, lines] of changes) {
    const numbers = (await byNumber(pages, lines)).map(({ item }) => item.number);
    table.row(name, figure(lines.length), numbers.join(', '));
  }
}

export function* reasonsTable(pages: Pages, { reasons }: Summary): Steps<void> {
  if (reasons.length === 0) return;
  heading(pages, 'Why items could not be reached');
  const table = new Table(pages, [{ title: 'Reason', share: 87 }, countColumn('Items')]);
  for (const { reason, count } of reasons)
    yield table.row(reason || 'No reason given', figure(count));
}

export function* addendaTable(pages: Pages, { addenda }: Summary): Steps<void> {
  if (addenda.length === 0) return;
  heading(pages, 'Results that arrived after it was finished');
  const titles = ['Number', 'Result', 'By', 'When'];
  const columns = titles.map((title) => ({ title, share: 1 }));
  const table = new Table(pages, columns);
  for (const { item, verdict, reason, by, at } of addenda) {
    const result = verdict ? verdictCell(verdict) : 'Result undone';
    yield table.row(strong(item.number), [result, reason], by.name, dateTimeText(at));
  }
}

/** A reader looks an item up by floor and number, not in the order that it was walked. */
async function byNumber({ source }: Pages, lines: readonly SummaryLine[]) {
  const byItem = keyBy(lines, ({ item }) => item);
  const items = await inReadingOrder(source, [...byItem.keys()]);
  return items.flatMap((item) => byItem.get(item) ?? []);
}

export async function* resultsTable(pages: Pages, title: string, lines: SummaryLine[]): Drawing {
  if (lines.length === 0) return;
  const pictured = lines.some(({ result }) => result.values.photos?.length);
  heading(pages, title, pictured ? 2 * THUMBNAIL_HEIGHT : undefined);
  const table = new Table(pages, [
    { title: 'Number', share: 94 },
    { title: 'Location', share: 143 },
    { title: 'Result', share: 76 },
    { title: 'Reason and note', share: 120 },
    ...(pictured ? [{ title: 'Photo', share: 82 }] : []),
  ]);
  for (const [done, { item, floor, result }] of (await byNumber(pages, lines)).entries()) {
    await pages.source.progress({ message: title, done, total: lines.length });
    const { verdict, reason, note, photos } = result.values;
    table.row(
      strong(item.number),
      dotted(floor, item.current?.location),
      verdict && verdictCell(verdict),
      [reason, note],
      await thumbnailCell(pages, photos?.[0]),
    );
    yield;
  }
}
