import type { Field, Value } from '@emberseal/domain/forms/model';
import { LIMITS } from '@emberseal/domain/limits';
import type { Steps } from '@emberseal/domain/lists/steps';
import { choiceOf, systemName } from '@emberseal/domain/systems/model';
import type { SystemChoice, TestedSystem } from '@emberseal/domain/systems/model';
import { readRating } from '@emberseal/domain/systems/ratings';

import { unitIn } from '../headings';
import { isUnknown, type Column, type Filled, type Table } from '../model';
import { amountNotation, dateNotation, type Notation } from '../notation';
import { checkedAnswer } from './answers';
import { Glossary, spelling, type Vocabulary } from './Glossary';
import type { Choices, Destination, Reading } from './model';
import { optionVocabulary, systemVocabulary, yesNoVocabulary } from './vocabularies';

export interface Setting {
  table: Table;
  column: Column;
  destination: Destination;
  choices: Choices;
  ownRegister: boolean;
}

export interface Reader {
  read(cell: Filled): Reading;
  /** How the column writes its dates or numbers. */
  notation?: Notation<Filled>;
  glossary?: Glossary;
}

export const NOT_KNOWN: Reading = { keep: true };

const MILLIMETRES: Record<string, number> = { mm: 1, cm: 10, m: 1000, in: 25.4, inches: 25.4 };
const WHICH_RATING = 'This does not say E or EI, so it is kept as written until you match it.';

export function glossaryFor(vocabulary: Vocabulary, { choices, ownRegister }: Setting): Glossary {
  const asWritten = ownRegister && vocabulary.open;
  const suggest = asWritten ? (written: string) => written : vocabulary.suggest;
  return new Glossary({ ...vocabulary, suggest }, choices.terms);
}

/** A length from a column headed in one unit, for a field that is in another. */
export function lengthAnswer(field: Field, amount: number, { name }: Column): Reading {
  const [from, to] = [MILLIMETRES[unitIn(name) ?? ''], MILLIMETRES[field.unit ?? '']];
  return checkedAnswer(field, from && to ? +((amount * from) / to).toPrecision(15) : amount);
}

/** Text has only its length to check, and a register may hold 50,000 different texts. */
const textAnswer = (field: Field, text: string): Reading =>
  text.length > LIMITS.textCharacters
    ? checkedAnswer(field, text)
    : { values: { [field.key]: text } };

function notationReader<T extends Filled>(
  notation: Notation<T>,
  take: (value: T) => Reading,
  fault: string,
) {
  function read(cell: Filled): Reading {
    const value = notation.read(cell);
    if (value !== null) return take(value);
    return isUnknown(cell) ? NOT_KNOWN : { fault };
  }
  return { read, notation };
}

function optionReader(field: Field, glossary: Glossary, valueOf: (option: string) => Value) {
  function read(cell: Filled): Reading {
    const { text, ...reading } = glossary.read(`${cell}`);
    if (!text) return reading;
    const vague = field.meaning === 'rating' && /\d/.test(text) && !readRating(text);
    return { values: { [field.key]: valueOf(text) }, warning: vague ? WHICH_RATING : undefined };
  }
  return { read, glossary };
}

function optionsReader(field: Field, glossary: Glossary, { ownRegister }: Setting): Reader {
  const whole = new Set(glossary.vocabulary.options.map(spelling));
  const split = (text: string) =>
    ownRegister || whole.has(spelling(text)) ? text : text.split(/[,+&\n]|\sand\s/i);
  function read(cell: Filled): Reading {
    const parts = `${cell}`.split(';').flatMap(split);
    const readings = parts.flatMap((part) => (part.trim() ? glossary.read(part.trim()) : []));
    const options = [...new Set(readings.flatMap(({ text }) => text ?? []))];
    const keep = readings.some((reading) => reading.keep);
    const values = options.length ? { [field.key]: options } : undefined;
    return readings.find(({ fault }) => fault) ?? { values, keep };
  }
  return { read, glossary };
}

/** An exported register also names earlier revisions, and systems that are in no library. */
function exportedSystem(text: string, systems: readonly TestedSystem[]): SystemChoice | undefined {
  const [, name = '', revision = '', unlisted] =
    /^(.*?)(?:, revision (.*?))?( \(not listed\))?$/.exec(text) ?? [];
  const [, maker, reference] = /^(.+) (\S+)$/.exec(name) ?? [];
  if (unlisted && maker && reference) return { systemId: null, maker, reference, revision };
  const system = systems.find((one) => systemName({ ...one, revision }) === text);
  return system && { ...choiceOf(system), revision };
}

function systemReader(field: Field, setting: Setting): Reader {
  const { systems } = setting.destination;
  const glossary = glossaryFor(systemVocabulary(systems), setting);
  function read(cell: Filled): Reading {
    const exported = setting.ownRegister && exportedSystem(`${cell}`, systems);
    if (exported) return checkedAnswer(field, exported);
    const { text } = glossary.read(`${cell}`);
    const system = systems.find((one) => systemName(one) === text);
    return system ? checkedAnswer(field, choiceOf(system)) : NOT_KNOWN;
  }
  return { read, glossary };
}

export function* fieldReader(field: Field, setting: Setting): Steps<Reader> {
  const { table, column, destination } = setting;
  const way = setting.choices.ways.get(column.name);
  const options = () => glossaryFor(optionVocabulary(field, destination), setting);
  switch (field.type) {
    case 'number': {
      const unit = unitIn(column.name) ?? field.unit;
      return notationReader(
        yield* amountNotation(table, column, { unit, answer: way }),
        (amount) => lengthAnswer(field, amount, column),
        `Write one number${unit ? ` in ${unit}` : ''}, such as 12 or 1.5.`,
      );
    }
    case 'date': {
      const fault = 'This is not a date. Write one such as 8 Jan 2027.';
      return notationReader(
        yield* dateNotation(column, way),
        (day) => ({ values: { [field.key]: day } }),
        fault,
      );
    }
    case 'select':
      return optionReader(field, options(), (option) => option);
    case 'multiSelect':
      return optionsReader(field, options(), setting);
    case 'yesNo':
      return optionReader(
        field,
        glossaryFor(yesNoVocabulary(field), setting),
        (one) => one === 'Yes',
      );
    case 'system':
      return systemReader(field, setting);
    default:
      return { read: (cell) => textAnswer(field, `${cell}`) };
  }
}
