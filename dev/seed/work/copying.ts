import { eventHash } from '@emberseal/domain/history/hashing';
import type { ChainHead } from '@emberseal/domain/history/model';
import { codeRow } from '@emberseal/domain/items/labels';

import { nth } from '../dice';
import type { Hand, Ledger } from '../Ledger';
import type { Works } from './sites';

const ID_OR_NUMBER = /\b(?:[0-9a-f]{32}|[A-Z]+\d-\d{4,})|(?<=_)[0-9a-f]{32}/g;

function newNames({ company, ledger }: Works, hand: Hand, original: Ledger) {
  const names = new Map<string, string>();
  for (const collection of ['buildings', 'plans'] as const) {
    const own = ledger.all(collection);
    original.all(collection).forEach(({ id }, index) => names.set(id, nth(own, index).id));
  }
  for (const collection of ['items', 'records', 'issues', 'inspections'] as const) {
    for (const { id } of original.all(collection)) names.set(id, ledger.dice.id());
  }
  for (const { number } of original.all('items')) names.set(number, company.nextNumber(hand));
  return names;
}

/**
 * Gives a new site the work done on another with the same plans, under its own ids and numbers and
 * with its history chained afresh. It is several times quicker than running the commands again.
 */
export function copyWork(works: Works, hand: Hand, original: Ledger): void {
  const { ledger } = works;
  const names = newNames(works, hand, original);
  const renamed = <Row>(rows: Row[]): Row[] =>
    JSON.parse(JSON.stringify(rows).replace(ID_OR_NUMBER, (name) => names.get(name) ?? name));

  const chains = new Map<string, ChainHead>();
  for (const event of renamed(original.all('events'))) {
    if (event.subjectId === original.scope) continue;
    event.previous = chains.get(event.subjectId)?.hash ?? '';
    event.hash = eventHash(event);
    chains.set(event.subjectId, { length: event.position, hash: event.hash });
    ledger.put('events', event);
  }
  for (const collection of [
    'census',
    'items',
    'records',
    'issues',
    'inspections',
    'checklists',
    'results',
  ] as const) {
    for (const row of renamed(original.all(collection))) {
      ledger.put(collection, 'chain' in row ? { ...row, chain: chains.get(row.id) } : row);
    }
  }
  for (const { id, number } of ledger.all('items'))
    ledger.put('codes', { id: codeRow(number)[1], itemId: id });
}
