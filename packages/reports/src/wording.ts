import { dateText, dateTimeText, dayIn } from '@emberseal/domain/calendar/dates';
import type { Place } from '@emberseal/domain/items/place';
import { safeFileName } from '@emberseal/domain/media/safeFileName';
import { counted } from '@emberseal/domain/text/counting';
import { present } from '@emberseal/domain/lists/present';
import { dotted } from '@emberseal/domain/text/dotted';

import type { SiteRows, Source } from './source';

export type Particular = readonly [label: string, text: string];

type Layout = Pick<SiteRows, 'buildings' | 'plans'>;

const SITE_CHARACTERS = 40;

export const dayOf = ({ organisation }: SiteRows, instant: number) =>
  dayIn(organisation.timeZone, instant);

export const dayText = (rows: SiteRows, instant: number) => dateText(dayOf(rows, instant));

/** A pinned item follows its plan, whose level may have been renamed. */
export function placeOf({ buildings, plans }: Layout, { buildingId, level, pin }: Place) {
  const plan = plans.find(({ id }) => id === pin?.planId);
  const building = buildings.find(({ id }) => id === buildingId)?.name ?? '';
  return { building, level: plan?.level ?? level, plan };
}

export function placeText(layout: Layout, place: Place, room?: string): string {
  const { building, level } = placeOf(layout, place);
  return dotted(building, level, room);
}

export const siteText = ({ site }: SiteRows) => dotted(site.name, site.reference);

export const madeText = ({ author, now }: Source) => `${author}, ${dateTimeText(now)}`;

/** Where this device's copy may differ from the server's. */
export function syncNotes({ sync }: Source): string[] {
  return present([
    sync.unsentChanges > 0 &&
      `Includes unsynced work: ${counted(sync.unsentChanges, 'change')} not yet sent from this device.`,
    sync.filesToCome > 0 && `This site has ${counted(sync.filesToCome, 'file')} still to upload.`,
    sync.behind && 'This device had not finished downloading, so recent work may be missing.',
  ]);
}

/** "Harbour View - Register - 8 Jan 2027.xlsx". */
export function fileName(source: Source, title: string, ending: string, of = source.site.name) {
  const subject = [...of].slice(0, SITE_CHARACTERS).join('');
  return safeFileName(`${subject} - ${title} - ${dayText(source, source.now)}.${ending}`);
}

/** "Record sheets 2 of 3", or the title alone where there is one part. */
export const partTitle = (title: string, index: number, parts: number) =>
  parts > 1 ? `${title} ${index + 1} of ${parts}` : title;

/** Hands out names that differ even where case is ignored, by numbering any repeat. */
export function distinctNames(taken: readonly string[] = []) {
  const used = new Set(taken.map((name) => name.toLowerCase()));
  return (stem: string, ending = '') => {
    let name = stem + ending;
    for (let count = 2; used.has(name.toLowerCase()); count++) name = `${stem} ${count}${ending}`;
    used.add(name.toLowerCase());
    return name;
  };
}
