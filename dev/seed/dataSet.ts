import { addDays, localDay } from '@emberseal/domain/calendar/dates';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import type { ItemRecord } from '@emberseal/domain/records/model';
import type { Backend } from '@emberseal/functions/Backend';

import { foundCompany, type Company, type Founding } from './company';
import { diceFrom, nth, times } from './dice';
import { floorOfFlats } from './floors/layout';
import { drawFloor, type DrawnFloor } from './floors/sheet';
import type { Ledger } from './Ledger';
import { copyWork } from './work/copying';
import { carryOut, close, schedule } from './work/inspecting';
import { installAndApprove, record } from './work/recording';
import { openSite, spotsOn, type Spot, type Works } from './work/sites';

/** For each site, largest first, the number of items on each of its plans. */
export type Size = readonly (readonly number[])[];

function smallSites(sites: number, items: number): Size {
  const share = (plan: number) => Math.ceil((items - plan) / (2 * sites));
  return times(sites, (site) => [share(2 * site), share(2 * site + 1)]);
}

/** 20 sites and 5,000 items, and ten times that. */
export const USUAL: Size = [[300, 200, 200, 200, 100], ...smallSites(19, 4000)];
export const LARGE: Size = [[5000, 2000, 2000, 1000], ...smallSites(199, 40_000)];

/** How many of the first site's records wait for approval, at either size. */
export const WAITING = 500;

export const waitingRecords = ({ ledger }: Works) =>
  ledger.all('records').filter(({ final }) => !final);

export const referenceOf = (site: number) => `DS-${101 + site}`;

const TREES =
  'Ash Beech Birch Cedar Chestnut Elder Elm Hawthorn Hazel Holly Juniper Larch Laurel Lime Maple Oak Poplar Rowan Willow Yew'.split(
    ' ',
  );
const ESTATES = 'Court House Gardens Heights Lodge Mews Place Point Terrace Wharf'.split(' ');
const SAMPLE = { type: 'periodic', extent: { ...WHOLE_SITE, samplePercent: 20 } } as const;

/** Small sites take after this many originals of each size. */
const ORIGINALS = 4;

function openFlats(company: Company, floor: DrawnFloor, seed: number, size: Size, index: number) {
  const dice = diceFrom(seed, index);
  const levels = nth(size, index).map((_, storey) => `Level ${storey + 1}`);
  const works = openSite(company, dice, {
    name: `${nth(TREES, index)} ${nth(ESTATES, Math.floor(index / TREES.length))}`,
    reference: referenceOf(index),
    openedDaysAgo: 1100 - index,
    clientReads: index % 4 === 0,
    buildings: [
      { name: 'Main block', floors: levels.map((level) => ({ ...floor, name: level, level })) },
    ],
  });
  const date = addDays(localDay(company.organisation.backend.now()), dice.whole(-20, 340));
  works.ledger.run(company.manager, 'site.setAuditDate', { date });
  return works;
}

const asSeal = (spot: Spot): Spot =>
  spot.kind === 'door' || spot.kind === 'damper' ? { ...spot, kind: 'bundle' } : spot;

function doWork(works: Works, plans: Size[number], waiting: number, sealsOnly = false): void {
  const { company, ledger } = works;
  const { whole } = ledger.dice;
  const found = plans.flatMap((count, storey) => spotsOn(works, nth(works.storeys, storey), count));
  const spots = sealsOnly ? found.map(asSeal) : found;
  const newest = spots.splice(spots.length - waiting);
  installAndApprove(works, company.installer, spots, whole(400, 880));

  ledger.daysAgo(whole(60, 200));
  const failing = spots.filter(() => whole(1, 5) === 1);
  const faults = carryOut(works, schedule(works, 7, SAMPLE), failing);
  schedule(works, 190, SAMPLE);
  ledger.daysAgo(whole(10, 40));
  for (const fault of faults.filter(() => whole(1, 2) === 1)) close(works, fault);

  ledger.daysAgo(3);
  for (const spot of newest) record(works, company.inspector, spot);
}

/**
 * A portfolio in which each item has one full record and its history. Only the organisation's own
 * rows are stored: `sites` writes one site at a time, for the caller to store where it is needed.
 */
export async function seedDataSet(backend: Backend, seed: number, founding: Founding) {
  const company = await foundCompany(backend, 1, founding);
  const titles = { site: 'Sample flats', building: 'Main block', revision: 'A' };
  const floor = await drawFloor(
    company.files,
    { ...floorOfFlats(1), name: 'Typical floor' },
    titles,
  );
  await company.shared.store();

  function largestSite(size: Size, { sealsOnly = false } = {}): Works {
    const works = openFlats(company, floor, seed, size, 0);
    doWork(works, nth(size, 0), WAITING, sealsOnly);
    return works;
  }

  function* sites(size: Size, largest = largestSite(size)): Generator<Works> {
    yield largest;
    const originals = new Map<string, Ledger>();
    for (const [index, plans] of [...size.entries()].slice(1)) {
      const works = openFlats(company, floor, seed, size, index);
      const likeness = `${plans}/${index % ORIGINALS}`;
      const original = originals.get(likeness);
      if (original) copyWork(works, company.installer, original);
      else doWork(works, plans, 0);
      originals.set(likeness, original ?? works.ledger);
      yield works;
    }
  }

  return { ...company, largestSite, sites };
}

export const sealsAmong = ({ ledger }: Works, records: readonly ItemRecord[]) =>
  records.filter(
    ({ itemId }) => ledger.get('items', itemId).current?.formId === 'penetration-seal',
  );
