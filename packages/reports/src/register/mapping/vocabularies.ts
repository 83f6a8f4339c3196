import { offeredBy } from '@emberseal/domain/forms/design/fieldProblems';
import type { Field } from '@emberseal/domain/forms/model';
import { systemName, type TestedSystem } from '@emberseal/domain/systems/model';

import { onlyOptionWith, spelling, type Vocabulary } from './Glossary';
import { standardLevel } from './levels';
import { LEAVE_BLANK, type Destination } from './model';

export function optionVocabulary(field: Field, { listOptions }: Destination): Vocabulary {
  const options = offeredBy(field, listOptions) ?? [];
  const suggest = (written: string) => onlyOptionWith(written, options);
  return { id: `field:${field.key}`, options, open: Boolean(field.other), suggest };
}

export function yesNoVocabulary({ key }: Field): Vocabulary {
  // An x is a tick in one register and a cross in the next, so it has to be asked about.
  function suggest(written: string) {
    if (/^(y|true|1|[✓✔☑])$/i.test(written)) return 'Yes';
    return /^(n|false|0|[✗✘☐])$/i.test(written) ? 'No' : undefined;
  }
  return { id: `field:${key}`, options: ['Yes', 'No'], open: false, suggest };
}

export function systemVocabulary(systems: readonly TestedSystem[]): Vocabulary {
  function suggest(written: string) {
    const [system, rival] = systems.filter(({ maker, reference }) =>
      [reference, maker + reference].map(spelling).includes(spelling(written)),
    );
    return system && !rival ? systemName(system) : LEAVE_BLANK;
  }
  return { id: 'system', options: systems.map(systemName), open: false, suggest };
}

/** "A" and "Blk A" are Block A. */
export const bareBuilding = (name: string) =>
  spelling(name.replace(/^(block|blk|building|bldg)\b\.?(?=.)/i, ''));

export function buildingVocabulary({ buildings }: Destination): Vocabulary {
  const options = [...new Set(buildings.map(({ name }) => name))];
  const names = new Map(options.map((name) => [bareBuilding(name), name]));
  function suggest(written: string) {
    const name = names.get(bareBuilding(written));
    if (!name) names.set(bareBuilding(written), written);
    return name;
  }
  return { id: 'building', options, open: true, suggest };
}

export function levelVocabulary({ levels }: Destination): Vocabulary {
  function suggest(written: string) {
    const standard = standardLevel(written);
    return standard && (levels.find((level) => standardLevel(level) === standard) ?? standard);
  }
  return { id: 'level', options: levels, open: true, suggest };
}
