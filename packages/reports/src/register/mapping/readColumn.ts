import { fieldsOf } from '@emberseal/domain/forms/fields';
import type { Field } from '@emberseal/domain/forms/model';
import { LIMITS } from '@emberseal/domain/limits';
import { present } from '@emberseal/domain/lists/present';
import type { Steps } from '@emberseal/domain/lists/steps';

import { isUnknown, type Column, type Filled } from '../model';
import { referenceWarnings } from '../references';
import { checkedAnswer, groupRow, readying, together } from './answers';
import { fieldReader, glossaryFor, lengthAnswer, NOT_KNOWN } from './fieldReaders';
import type { Reader, Setting } from './fieldReaders';
import { NAME_TOO_LONG, type Vocabulary } from './Glossary';
import type { Reading } from './model';
import { splitServices, splitSize } from './splits';
import { fieldMeaning, type Target } from './targets';
import { buildingVocabulary, levelVocabulary } from './vocabularies';

export interface ReadColumn extends Omit<Reader, 'read'> {
  column: Column;
  target: Target;
  /** One for each of the column's values. */
  readings: Reading[];
  /** Whether any of them has one. */
  has: Record<'fault' | 'warning', boolean>;
}

/** Matching one value to a long list of options is itself much work. */
const VALUES_A_STEP = 50;

const NOTHING: Reading = {};
const KEPT: Reading = { keep: true };

export const readingAt = (read: ReadColumn | undefined, index: number): Reading =>
  read?.readings[read.column.codes[index] ?? 0] ?? NOTHING;

function readName(cell: Filled): Reading {
  if (isUnknown(cell)) return NOT_KNOWN;
  return `${cell}`.length > LIMITS.nameCharacters ? NAME_TOO_LONG : { text: `${cell}` };
}

function placeReader(vocabulary: Vocabulary, setting: Setting): Reader {
  const glossary = glossaryFor(vocabulary, setting);
  return { glossary, read: (cell) => glossary.read(`${cell}`) };
}

function readSize(cell: Filled, { destination, column }: Setting): Reading {
  const size = splitSize(`${cell}`);
  if (!size) return isUnknown(cell) ? NOT_KNOWN : { fault: 'Write a size as 300x200 or 110 dia.' };
  const parts = (['width', 'height', 'diameter'] as const).map((side) => {
    const [field, amount] = [fieldMeaning(fieldsOf(destination.template), side), size[side]];
    if (amount === undefined) return NOTHING;
    return field ? lengthAnswer(field, amount, column) : KEPT;
  });
  return together(parts);
}

/** A split is only a proposal, so the words that it came from are always kept. */
function* servicesReader(group: Field, setting: Setting): Steps<Reader> {
  const { fields } = group;
  const kinds = yield* fieldReader(fieldMeaning(fields, 'service') ?? group, setting);
  const quantityField = fields?.find(
    ({ type, whole, unit }) => type === 'number' && whole && !unit,
  );
  const sizeField = fieldMeaning(fields, 'serviceSize');
  for (const field of present([quantityField, sizeField])) yield* readying(field, 1);
  yield* readying(group, [groupRow({}, 0)]);
  const given = (field?: Field, amount?: number) =>
    field && amount !== undefined ? checkedAnswer(field, amount) : NOTHING;

  function read(cell: Filled): Reading {
    if (isUnknown(cell) || /^(none|nil|blank|no services?)$/i.test(`${cell}`)) return KEPT;
    const rows = splitServices(`${cell}`).map(({ kind, size, quantity }) =>
      together([kinds.read(kind), given(sizeField, size), given(quantityField, quantity)]),
    );
    const answered = rows.map(({ values = {} }) => values).filter((row) => Object.keys(row).length);
    return (
      rows.find(({ fault }) => fault) ?? {
        ...checkedAnswer(group, answered.map(groupRow)),
        ...KEPT,
      }
    );
  }
  return { read, glossary: kinds.glossary };
}

function inGroup(reader: Reader, { group, index }: { group: Field; index: number }): Reader {
  function read(cell: Filled): Reading {
    const { values, ...reading } = reader.read(cell);
    return { ...reading, values: values && { [group.key]: [groupRow(values, index)] } };
  }
  return { ...reader, read };
}

function* readerFor(target: Target, setting: Setting): Steps<Reader> {
  switch (target.kind) {
    case 'field': {
      const reader = yield* fieldReader(target.field, setting);
      return target.within ? inGroup(reader, target.within) : reader;
    }
    case 'services':
      return yield* servicesReader(target.group, setting);
    case 'size':
      return { read: (cell) => readSize(cell, setting) };
    case 'building':
      return placeReader(buildingVocabulary(setting.destination), setting);
    case 'level':
      return placeReader(levelVocabulary(setting.destination), setting);
    case 'notes':
      return { read: () => KEPT };
    case 'skip':
      return { read: () => NOTHING };
    default:
      return { read: readName };
  }
}

export function* readColumn(target: Target, setting: Setting): Steps<ReadColumn> {
  const { column, choices } = setting;
  const { read, ...reader } = yield* readerFor(target, setting);
  const warningOf = target.kind === 'number' ? referenceWarnings(column) : undefined;

  function readingOf(value: Filled): Reading {
    const reading = read(value);
    if (reading.fault && choices.lenient) return { ...KEPT, warning: reading.fault };
    const warning = warningOf?.(value);
    return warning ? { ...reading, warning } : reading;
  }

  const readings: Reading[] = [];
  const has = { fault: false, warning: false };
  for (const value of column.values) {
    const reading = value === null ? NOTHING : readingOf(value);
    if (reading.fault) has.fault = true;
    if (reading.warning) has.warning = true;
    if (readings.push(reading) % VALUES_A_STEP === 1) yield;
  }
  return { ...reader, column, target, readings, has };
}
