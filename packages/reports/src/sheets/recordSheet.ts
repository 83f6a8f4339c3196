import { answersOf } from '@emberseal/domain/forms/answers';
import { labelledPhotos } from '@emberseal/domain/forms/digest';
import type { Area, Drawing as PlanDrawing } from '@emberseal/domain/plans/model';

import { paced } from '../paced';
import { heading, paragraph } from '../pdf/blocks';
import { GAP, INKS, TYPE } from '../pdf/look';
import { drawMark } from '../pdf/marks';
import type { Pages } from '../pdf/Pages';
import type { Drawing } from '../pdf/pdfFile';
import { CAPTION_HEIGHT, drawCaption, drawPhotos, photoGrid } from '../pdf/photos';
import { drawTiles, onPage, viewOf } from '../plan/drawTiles';
import type { Entry } from '../selection/select';
import type { Standing } from '../selection/standing';
import type { Work } from '../selection/work';
import { placeOf } from '../wording';
import { drawAnswers, drawLongAnswers } from './sheetAnswers';
import { drawSheetHead } from './sheetHead';
import { drawHistory } from './sheetHistory';

type Drawings = ReadonlyMap<string, PlanDrawing>;

const PHOTO = { width: 204, height: 153 };
const PHOTO_PITCH = PHOTO.height + CAPTION_HEIGHT;
/** How many photos go beside the answers. */
const BESIDE = 2;
const SHEETS_AHEAD = 8;
const EXTRACT_HEIGHT = 116;
/** The extract shows this much of the plan's longer side. */
const EXTRACT_SHARE = 0.25;

/** Gives the height that it took. */
async function drawExtract(pages: Pages, standing: Standing, drawings: Drawings, window: Area) {
  const { plan } = placeOf(pages.source, standing);
  if (!plan || !standing.pin) {
    pages.write('Not placed on a plan', window.left, window.top, TYPE.quiet);
    return CAPTION_HEIGHT;
  }
  const width = (window.width / EXTRACT_SHARE) * Math.min(1, plan.width / plan.height);
  const view = viewOf(plan, window, width, standing.pin);
  await drawTiles(pages, drawings.get(plan.id), view);
  const at = onPage(view, standing.pin);
  pages.doc.lineWidth(1.5).circle(at.x, at.y, 9.5).fillAndStroke(INKS.paper, INKS.accent);
  drawMark(pages, standing.status, at, 6.5);
  drawCaption(pages, window, plan.name, `Drawing revision ${plan.drawingIds.length}`);
  return window.height + CAPTION_HEIGHT;
}

const photosOf = ({ template, record }: Work) => labelledPhotos(template, record.values);

/** Passes entries on a little late, so that their photos load while earlier sheets are drawn. */
export async function* readingAhead({ pictures }: Pages, entries: AsyncIterable<Entry>) {
  const waiting: Entry[] = [];
  for await (const entry of entries) {
    for (const { photo } of entry.work ? photosOf(entry.work).slice(0, BESIDE) : []) {
      pictures.fetchEarly(photo);
    }
    waiting.push(entry);
    yield* waiting.splice(0, waiting.length - SHEETS_AHEAD);
  }
  yield* waiting;
}

/** Answers on the left, the plan and photos beside them, and the history beneath. */
export async function* drawRecordSheet(pages: Pages, entry: Entry, drawings: Drawings): Drawing {
  const { dossier, standing, work } = entry;
  const { progress } = pages.source;
  pages.subject = standing.number;
  pages.addPage();
  pages.doc.outline.addItem(standing.number);
  if (!work || work.isLatest) pages.doc.addNamedDestination(dossier.item.id);
  await progress();
  drawSheetHead(pages, entry);

  pages.need(EXTRACT_HEIGHT + CAPTION_HEIGHT);
  const firstPage = pages.number;
  const side = { ...PHOTO, left: pages.left + pages.width - PHOTO.width, top: pages.y };
  const extract = await drawExtract(pages, standing, drawings, { ...side, height: EXTRACT_HEIGHT });
  const photos = work ? photosOf(work) : [];
  const beside = photos.splice(
    0,
    Math.min(BESIDE, Math.floor((pages.room - extract) / PHOTO_PITCH)),
  );
  const topOf = (index: number) => side.top + extract + index * PHOTO_PITCH;
  await drawPhotos(pages, beside, (index) => ({ ...side, top: topOf(index) }));
  await progress();

  const width = pages.width - PHOTO.width - 2 * GAP;
  const sections = work ? answersOf(work.template, work.record.values) : [];
  if (work) drawAnswers(pages, sections, width);
  else paragraph(pages, 'No work is recorded on this item.', TYPE.quiet, width);
  if (pages.number === firstPage) pages.y = Math.max(pages.y, topOf(beside.length)) - GAP;

  drawLongAnswers(pages, sections);
  if (photos.length > 0) heading(pages, 'More photos', PHOTO.height);
  yield* photoGrid(pages, photos);
  await paced(drawHistory(pages, dossier), progress);
  yield;
}
