import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import type { Attachment } from '@emberseal/domain/media/model';
import type { Area } from '@emberseal/domain/plans/model';

import { GAP, inked, INKS, TINTS, TYPE } from './look';
import type { Pages } from './Pages';
import type { Picture } from './Pictures';
import type { Inset } from './Table';

interface Captioned {
  label: string;
  photo: Attachment;
}

export const CAPTION_HEIGHT = 19;
export const THUMBNAIL_HEIGHT = 54;
const ACROSS = 3;

/** Says, on the picture itself, what is wrong with it. */
export function drawLack(pages: Pages, { left, top, width }: Area, text: string): void {
  const style = inked(TYPE.label, 'waiting');
  const lines = pages.wrap(text, width - GAP, style);
  pages.box({ left, top, width, height: lines.length * style.leading + 6 }, TINTS.waiting, 0);
  pages.writeLines(lines, left + GAP / 2, top + 3, style);
}

/** Evidence is never cropped. */
function drawWhole(pages: Pages, picture: Picture | null, area: Area): void {
  const { left, top, width, height } = area;
  pages.doc.rect(left, top, width, height).fill(INKS.surface);
  if (!picture) return drawLack(pages, area, 'Photo not on this device');
  pages.doc.image(picture, left, top, { fit: [width, height], align: 'center', valign: 'center' });
}

export function drawCaption(pages: Pages, area: Area, label: string, detail: string): void {
  const top = area.top + area.height + 2.5;
  const room = area.width - pages.measure(detail, TYPE.small) - GAP / 2;
  pages.write(pages.fit(label, room, TYPE.label), area.left, top, inked(TYPE.label, 'text'));
  pages.write(detail, area.left + area.width, top, TYPE.small, 'right');
}

/** Fetches the photos together, then draws each, dated, where `areaOf` says. */
export async function drawPhotos(
  pages: Pages,
  photos: readonly Captioned[],
  areaOf: (index: number) => Area,
): Promise<void> {
  const opening = photos.map(async (one) => ({
    ...one,
    ...(await pages.pictures.photo(one.photo)),
  }));
  (await Promise.all(opening)).forEach(({ label, photo, picture, small }, index) => {
    const area = areaOf(index);
    drawWhole(pages, picture, area);
    if (small) drawLack(pages, area, 'Small copy: full photo not on this device');
    drawCaption(pages, area, label, dateTimeText(photo.at));
  });
}

export async function* photoGrid(pages: Pages, photos: readonly Captioned[]) {
  const width = (pages.width + GAP) / ACROSS - GAP;
  const size = { width, height: width * 0.75 };
  for (const row of inBatches(photos, ACROSS)) {
    pages.need(size.height + CAPTION_HEIGHT);
    const { left, y: top } = pages;
    await drawPhotos(pages, row, (index) => ({ ...size, top, left: left + index * (width + GAP) }));
    pages.y += size.height + CAPTION_HEIGHT;
    yield;
  }
}

export async function thumbnailCell(pages: Pages, photo?: Attachment): Promise<Inset | null> {
  if (!photo) return null;
  const picture = await pages.pictures.open(photo.thumbnail ?? photo.view ?? photo.original);
  const height = THUMBNAIL_HEIGHT;
  return {
    height,
    draw: (left, top, width) => drawWhole(pages, picture, { left, top, width, height }),
  };
}
