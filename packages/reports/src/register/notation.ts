import { dateText } from '@emberseal/domain/calendar/dates';
import { visiting, type Steps } from '@emberseal/domain/lists/steps';

import { readAmount, type DecimalMark } from './amounts';
import { readDate, type DateOrder } from './dates';
import type { Column, Filled, Table } from './model';
import { holdsNames } from './table';

export type Way = DateOrder | DecimalMark;

/** A value that reads two ways, in a column that does not settle which. */
interface Doubt {
  value: Filled;
  readings: { way: Way; text: string }[];
}

export interface Notation<T> {
  read(cell: Filled): T | null;
  doubt?: Doubt;
}

interface Ways<W extends Way, T> {
  /** The British way first. It stands until a doubt is answered. */
  ways: readonly [W, W];
  read(cell: Filled, way: W): T | null;
  text(value: T): string;
  /** Spares most values a second reading. */
  mayDiffer: RegExp;
}

/** A column is written one way if some value reads only that way, and none only the other. */
function* notationOf<W extends Way, T>(
  column: Column,
  kind: Ways<W, T>,
  answer?: Way,
): Steps<Notation<T>> {
  const [usual, other] = kind.ways;
  const proven = new Set<W>();
  let doubt: Doubt | undefined;
  yield* visiting(column.values, (value) => {
    if (typeof value !== 'string' || !kind.mayDiffer.test(value)) return;
    const [one, two] = [kind.read(value, usual), kind.read(value, other)];
    if (one === two) return;
    if (one === null || two === null) proven.add(one === null ? other : usual);
    else {
      doubt ??= {
        value,
        readings: [
          { way: usual, text: kind.text(one) },
          { way: other, text: kind.text(two) },
        ],
      };
    }
  });
  const settled = proven.size === 1;
  const isOther: boolean = settled ? proven.has(other) : answer === other;
  const [first, second]: [W, W] = isOther ? [other, usual] : [usual, other];
  return {
    read: (cell) => kind.read(cell, first) ?? kind.read(cell, second),
    doubt: settled ? undefined : doubt,
  };
}

export function dateNotation(column: Column, answer?: Way): Steps<Notation<string>> {
  const ways = ['day-first', 'month-first'] as const;
  const mayDiffer = /(^|\s)\d\d?\W+\d\d?\W+\d/;
  return notationOf<DateOrder, string>(
    column,
    { ways, read: readDate, text: dateText, mayDiffer },
    answer,
  );
}

const DECIMALS = { point: /^\W?[\d,]+\.\d\d?$/, comma: /^\W?[\d.]+,\d\d?$/ };

/** Room 3.01 and seal 1.2 say nothing of how a register writes its decimals. */
function* uses({ columns }: Table, mark: DecimalMark): Steps<boolean> {
  for (const { values } of columns.filter((column) => !holdsNames(column))) {
    if (values.some((one) => typeof one === 'string' && DECIMALS[mark].test(one))) return true;
    yield;
  }
  return false;
}

/** Where a column has only the likes of 1,200, the rest of its register may settle it. */
export function* amountNotation(
  table: Table,
  column: Column,
  { unit, answer }: { unit?: string; answer?: Way },
): Steps<Notation<number>> {
  const read = (cell: Filled, mark: DecimalMark) => readAmount(cell, mark, unit);
  const kind = { ways: ['point', 'comma'] as const, read, text: String, mayDiffer: /[.,]/ };
  const written = (way?: Way) => notationOf<DecimalMark, number>(column, kind, way);
  const notation = yield* written(answer);
  if (!notation.doubt) return notation;
  const [points, commas] = [yield* uses(table, 'point'), yield* uses(table, 'comma')];
  const settled = table.continental
    ? commas !== points
    : !commas && (points || !column.values.some((value) => `${value}`.includes(',')));
  const likely = yield* written(answer ?? (commas && !points ? 'comma' : 'point'));
  return settled ? { read: likely.read } : likely;
}
