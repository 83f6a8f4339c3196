import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import type { Backend } from '@emberseal/functions/Backend';

import { foundCompany, type Company, type Founding } from './company';
import { diceFrom, nth, times } from './dice';
import { floorOfFlats } from './floors/layout';
import { drawFloor, type DrawnFloor } from './floors/sheet';
import { carryOut, close, schedule } from './work/inspecting';
import { installAndApprove, record } from './work/recording';
import { openSite, spotsOn, type Works } from './work/sites';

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

const TREES =
  'Ash Beech Birch Cedar Chestnut Elder Elm Hawthorn Hazel Holly Juniper Larch Laurel Lime Maple Oak Poplar Rowan Willow Yew'.split(
    ' ',
  );
const ESTATES = 'Court House Gardens Heights Lodge Mews Place Point Terrace Wharf'.split(' ');
const SAMPLE = {
  type: 'periodic',
  extent: { ...WHOLE_SITE, samplePercent: 20 },
  repeatMonths: 6,
} as const;

function writeSite(
  company: Company,
  floor: DrawnFloor,
  seed: number,
  index: number,
  plans: Size[number],
) {
  const dice = diceFrom(seed, index);
  const floors = plans.map((_, storey) => ({
    ...floor,
    name: `Level ${storey + 1}`,
    level: `Level ${storey + 1}`,
  }));
  const works = openSite(company, dice, {
    name: `${nth(TREES, index)} ${nth(ESTATES, Math.floor(index / TREES.length))}`,
    reference: `DS-${101 + index}`,
    openedDaysAgo: 1100 - index,
    clientReads: index % 4 === 0,
    buildings: [{ name: 'Main block', floors }],
  });
  const spots = plans.flatMap((count, storey) => spotsOn(works, nth(works.storeys, storey), count));
  const waiting = index === 0 ? spots.splice(-WAITING) : [];
  installAndApprove(
    works,
    nth([company.inspector, company.installer], index),
    spots,
    dice.whole(400, 880),
  );

  works.ledger.daysAgo(dice.whole(60, 200));
  const failing = spots.filter(() => dice.whole(1, 5) === 1);
  const faults = carryOut(works, schedule(works, 7, SAMPLE), failing);
  works.ledger.daysAgo(dice.whole(10, 40));
  for (const fault of faults.filter(() => dice.whole(1, 2) === 1)) close(works, fault);

  works.ledger.daysAgo(3);
  for (const spot of waiting) record(works, company.inspector, spot);
  return works;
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
  const site = (plans: Size[number], index = 0) => writeSite(company, floor, seed, index, plans);
  return {
    ...company,
    largestSite: (size: Size) => site(nth(size, 0)),
    *sites(size: Size): Generator<Works> {
      for (const [index, plans] of size.entries()) yield site(plans, index);
    },
  };
}
