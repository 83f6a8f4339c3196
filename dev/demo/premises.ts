import { floorOfFlats, type Bay, type Floor } from '../seed/floors/layout';
import type { Premises } from '../seed/work/sites';

export type Design = Omit<Premises, 'buildings'> & {
  buildings: { name: string; floors: Floor[] }[];
  /** For its fire strategy. */
  escape: string;
};

const GROUND = { name: 'Ground floor', level: 'Ground' };
const FIRST = { name: 'First floor', level: 'Level 1' };
const stair = (number: number): Bay => [`Stair ${number}`, 'core', 600];
const consulting = (number: number): Bay => [`Consulting ${number}`, 'consulting', 450, 700];
const classroom = (name: string): Bay => [name, 'desks', 900, 950];

const ENTRANCE_FLOOR: Floor = {
  ...GROUND,
  north: [
    ['Flat G01', 'flat', 900, 1000],
    stair(1),
    ['Plant room', 'plant', 900],
    ['Switch room', 'plant', 450],
    ['Bin store', 'store', 450],
    ['Flat G02', 'flat', 900, 1000],
  ],
  south: [
    ['Flat G03', 'flat', 900, 1000],
    ['Cycle store', 'store', 600],
    ['Entrance hall', 'seats', 1200],
    stair(2),
    ['Flat G04', 'flat', 900, 1000],
  ],
};

/** The cycle store has since given up half its space. */
export const REVISED_ENTRANCE_FLOOR: Floor = {
  ...ENTRANCE_FLOOR,
  south: ENTRANCE_FLOOR.south.toSpliced(
    1,
    1,
    ['Cycle store', 'store', 330],
    ['Parcels', 'store', 270],
  ),
};

export const FLATS: Design = {
  name: 'Alder Court',
  reference: 'ALD-014',
  openedDaysAgo: 1110,
  clientReads: true,
  escape:
    'Residents stay put unless the fire is in their own flat. Each flat is a compartment, and opens on a protected corridor with a stair towards either end.',
  buildings: [
    {
      name: 'Block A',
      floors: [ENTRANCE_FLOOR, floorOfFlats(1), floorOfFlats(2), floorOfFlats(3)],
    },
    { name: 'Block B', floors: [ENTRANCE_FLOOR, floorOfFlats(1)] },
  ],
};

export const CLINIC: Design = {
  name: 'Brookside Health Centre',
  reference: 'BHC-203',
  openedDaysAgo: 520,
  clientReads: true,
  escape:
    'Staff move patients along the corridor, beyond its cross doors, and then out by the stair that is further from the fire.',
  buildings: [
    {
      name: 'Main building',
      floors: [
        {
          ...GROUND,
          north: [
            stair(1),
            ...[1, 2, 3, 4].map(consulting),
            ['Treatment room', 'consulting', 700, 700],
            ['Clean utility', 'store', 500, 700],
            stair(2),
          ],
          south: [
            ['Plant room', 'plant', 700],
            ['Pharmacy', 'store', 700],
            ['Reception and waiting', 'seats', 1400, 1200],
            ['Toilets', 'toilets', 500],
            ['Records office', 'desks', 900],
          ],
        },
        {
          ...FIRST,
          north: [
            stair(1),
            ...[5, 6, 7, 8].map(consulting),
            ['Dental surgery', 'consulting', 700, 700],
            ['Server room', 'plant', 500, 700],
            stair(2),
          ],
          south: [
            ['Minor surgery', 'consulting', 700],
            ['Recovery', 'consulting', 700],
            ['Upper waiting area', 'seats', 1400],
            ['Staff toilets', 'toilets', 500],
            ['Staff room', 'desks', 900],
          ],
        },
      ],
    },
    { name: 'Old wing', floors: [] },
  ],
};

export const SCHOOL: Design = {
  name: 'Cedar Lane Primary School',
  reference: 'CLS-077',
  openedDaysAgo: 60,
  clientReads: false,
  escape:
    'Everyone leaves at the first alarm, by the nearest stair or outside door, and gathers on the playing field.',
  buildings: [
    {
      name: 'Teaching block',
      floors: [
        {
          ...GROUND,
          north: [
            classroom('Reception class'),
            stair(1),
            classroom('Year 1'),
            classroom('Year 2'),
            classroom('Art room'),
          ],
          south: [
            ['School office', 'desks', 700],
            ['Foyer', 'seats', 900, 1100],
            ['Boiler room', 'plant', 600],
            ['Infant toilets', 'toilets', 500],
            stair(2),
            classroom('Dining room'),
          ],
        },
        {
          ...FIRST,
          north: [
            classroom('Year 3'),
            stair(1),
            classroom('Year 4'),
            classroom('Year 5'),
            classroom('Year 6'),
          ],
          south: [
            ['Staff room', 'desks', 700],
            ['Library', 'seats', 900, 1100],
            ['Resources', 'store', 600],
            ['Junior toilets', 'toilets', 500],
            stair(2),
            classroom('Music room'),
          ],
        },
      ],
    },
    {
      name: 'Sports hall',
      floors: [
        {
          ...GROUND,
          north: [
            ['Equipment store', 'store', 700],
            ['Main hall', 'court', 2300, 1200],
            ['Studio', 'seats', 1200],
          ],
          south: [
            ['Changing 1', 'toilets', 1000, 750],
            ['Changing 2', 'toilets', 1000, 750],
            ['First aid', 'consulting', 500, 750],
            ['Hall office', 'desks', 700, 750],
            ['Air handling', 'plant', 1000, 750],
          ],
        },
      ],
    },
  ],
};
