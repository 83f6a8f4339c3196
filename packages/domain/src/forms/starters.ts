import cavityBarrier from '../../../../data/starters/forms/cavity-barrier.json';
import survey from '../../../../data/starters/forms/compartmentation-survey.json';
import fireDamper from '../../../../data/starters/forms/fire-damper.json';
import fireDoor from '../../../../data/starters/forms/fire-door.json';
import linearJoint from '../../../../data/starters/forms/linear-joint.json';
import penetrationSeal from '../../../../data/starters/forms/penetration-seal.json';
import check from '../../../../data/starters/lists/check.json';
import noAccess from '../../../../data/starters/lists/no-access.json';
import ratings from '../../../../data/starters/lists/ratings.json';
import seals from '../../../../data/starters/lists/seals.json';
import services from '../../../../data/starters/lists/services.json';
import substrates from '../../../../data/starters/lists/substrates.json';
import { SHARED } from '../commands/collections';
import type { Request } from '../commands/registry';
import type { FormDesign } from './model';

const files = {
  'penetration-seal': penetrationSeal,
  'linear-joint': linearJoint,
  'cavity-barrier': cavityBarrier,
  'fire-door': fireDoor,
  'fire-damper': fireDamper,
  'compartmentation-survey': survey,
};

/** By form id. TypeScript widens the strings in JSON; publishing checks them against the schema. */
export const STARTER_FORMS = files as Record<keyof typeof files, FormDesign>;

/** To run after the starter workflows, which these forms name. */
export const starterFormRequests: Request[] = [
  ...[substrates, services, seals, ratings, noAccess, check].map((payload): Request => ({
    type: 'list.save',
    scope: SHARED,
    payload,
  })),
  ...Object.entries(STARTER_FORMS).map(([formId, design]): Request => ({
    type: 'form.publish',
    scope: SHARED,
    payload: { formId, basedOn: 0, design },
  })),
];
