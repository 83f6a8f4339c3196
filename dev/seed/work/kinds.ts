import type { Place } from '../floors/layout';

interface Particulars {
  formId: string;
  place: Place;
  /** What goes wrong with it: an entry of the defect library, and the words on its photo. */
  fault: { defectId: string; caption: string; description: string };
}

/** The kinds of item in sample data. Each has its own answers and pictures. */
export const KINDS = {
  bundle: {
    formId: 'penetration-seal',
    place: 'corridorWall',
    fault: {
      defectId: 'breached-by-later-services',
      caption: 'New cable',
      description: 'A data cable has been pushed through the batt and left unsealed.',
    },
  },
  tray: {
    formId: 'penetration-seal',
    place: 'corridorWall',
    fault: {
      defectId: 'untested-foam-or-filler',
      caption: 'Foam',
      description: 'The batt above the tray has been cut out and filled with expanding foam.',
    },
  },
  collar: {
    formId: 'penetration-seal',
    place: 'floor',
    fault: {
      defectId: 'collar-or-wrap-missing',
      caption: 'No collar',
      description: 'The pipe has been renewed and its collar was not put back.',
    },
  },
  copper: {
    formId: 'penetration-seal',
    place: 'sideWall',
    fault: {
      defectId: 'cracked-or-wet-seal',
      caption: 'Cracked',
      description: 'The mastic has split above the pipe, through its full depth.',
    },
  },
  joint: {
    formId: 'linear-joint',
    place: 'sideWall',
    fault: {
      defectId: 'cracked-or-wet-seal',
      caption: 'Split',
      description: 'The seal at the head of the wall has split for about 400 mm.',
    },
  },
  barrier: {
    formId: 'cavity-barrier',
    place: 'outerWall',
    fault: {
      defectId: 'cavity-barrier-missing-or-gapped',
      caption: 'Gap',
      description: 'There is a gap of about 180 mm between two lengths of barrier.',
    },
  },
  door: {
    formId: 'fire-door',
    place: 'doorway',
    fault: {
      defectId: 'door-gaps-seals-or-hardware-faulty',
      caption: '9 mm gap',
      description: 'The gap at the closing edge is 9 mm, and the smoke seal no longer touches.',
    },
  },
  damper: {
    formId: 'fire-damper',
    place: 'corridorWall',
    fault: {
      defectId: 'damper-not-closing',
      caption: 'Sticks here',
      description: 'The curtain stops half way down when it is released.',
    },
  },
} satisfies Record<string, Particulars>;

export type Kind = keyof typeof KINDS;

export const KIND_NAMES = Object.keys(KINDS) as Kind[];
