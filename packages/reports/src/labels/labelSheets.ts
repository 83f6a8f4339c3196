import { dateText } from '@emberseal/domain/calendar/dates';
import type { Area } from '@emberseal/domain/plans/model';

import type { Pages } from '../pdf/Pages';
import { pdfFile } from '../pdf/pdfFile';
import type { LabelLayout, ReportFile } from '../request';
import { entriesOf, type Selection } from '../selection/select';
import { answerMeaning } from '../selection/work';
import type { Source } from '../source';
import { drawLabel, type Label } from './drawLabel';
import { COLUMN_GAP, labelsOn, STOCKS, type StockName } from './stocks';

const POINTS_A_MILLIMETRE = 72 / 25.4;
const SEAL_WARNING = 'Fire seal: do not disturb';
const TO_WRITE_ON = '_'.repeat(14);

const factsOf = (rating?: string | null, day?: string | null) => [
  `Rating: ${rating ?? TO_WRITE_ON}`,
  `Date: ${day ? dateText(day) : TO_WRITE_ON}`,
];

function placeOnSheet({ doc }: Pages, stock: StockName, index: number): Area {
  const { across, down, ...size } = STOCKS[stock];
  const width = size.width * POINTS_A_MILLIMETRE;
  const height = size.height * POINTS_A_MILLIMETRE;
  const pitch = width + COLUMN_GAP * POINTS_A_MILLIMETRE;
  return {
    left: (doc.page.width - width - (across - 1) * pitch) / 2 + (index % across) * pitch,
    top: (doc.page.height - down * height) / 2 + Math.floor(index / across) * height,
    width,
    height,
  };
}

/** One for each item, from the latest of its work that the filters take in. */
export async function* itemLabels(source: Source, selection: Selection): AsyncGenerator<Label> {
  let code = '';
  for await (const { dossier, work } of entriesOf(source, selection, 'Label')) {
    if (dossier.item.id === code) continue;
    code = dossier.item.id;
    yield {
      code,
      number: dossier.item.number,
      warning: work?.template.check ? 'Fire protection: do not alter' : SEAL_WARNING,
      facts: factsOf(work && answerMeaning(work, 'rating'), work?.installedOn),
    };
  }
}

/** "L3FA91C-001". The batch's random id keeps sheets that were printed offline from repeating. */
export async function* blankLabels(source: Source, batchId: string, total: number) {
  const batch = `L${batchId.slice(0, 6).toUpperCase()}`;
  for (let done = 0; done < total; done++) {
    await source.progress({ message: 'Blank labels', done, total });
    const code = `${batch}-${String(done + 1).padStart(3, '0')}`;
    yield { code, number: code, warning: SEAL_WARNING, facts: factsOf() } satisfies Label;
  }
}

export function labelSheets(
  source: Source,
  labels: AsyncIterable<Label>,
  { stock, used, contact }: LabelLayout,
  leftOut = '',
): ReportFile {
  const note = leftOut && `Left out: ${leftOut}`;
  const stationery = { title: 'Labels', paper: 'portrait', bare: true, note } as const;
  return pdfFile(source, stationery, async function* (pages) {
    let place = used;
    for await (const label of labels) {
      const index = place++ % labelsOn(stock);
      if (index === 0 || pages.number === 0) pages.addPage();
      drawLabel(pages, label, contact, placeOnSheet(pages, stock, index));
      yield;
    }
  });
}
