import { templateId, type Signature, type Values } from '@emberseal/domain/forms/model';
import type { FileRef } from '@emberseal/domain/media/model';
import { BLANK, editsBetween } from '@emberseal/domain/merge/cells';
import { contentOf } from '@emberseal/domain/records/rules';

import type { Moment } from '../art/scenes';
import { diceFrom, times } from '../dice';
import type { Hand, Ledger } from '../Ledger';
import { ANSWERS } from './answers';
import { KINDS } from './kinds';
import type { Spot, Works } from './sites';

type Named = Pick<Spot, 'itemId'>;

/** The newest version of a form on the day that the ledger has reached. */
export function templateOf(ledger: Ledger, formId: string) {
  const newest = ledger.get('templates', templateId(formId, ledger.get('forms', formId).version));
  return newest.at <= ledger.time ? newest : ledger.get('templates', templateId(formId, 1));
}

export function signatureOf({ name }: Hand, at: number): Signature {
  const { whole } = diceFrom(name);
  const loops = times(
    7,
    () =>
      `c${whole(25, 60)} ${whole(-80, -20)} ${whole(-35, 0)} ${whole(-60, 20)} ${whole(22, 36)} ${whole(-6, 6)}`,
  );
  return { name, at, path: `M30 85${loops.join('')}l-190 20`, width: 300, height: 130 };
}

export const photoOf = (
  { company, ledger }: Works,
  hand: Hand,
  { kind, take }: Spot,
  moment: Moment,
) => [ledger.attach(hand, company.photo(kind, take, moment))];

export function answersAt(works: Works, hand: Hand, spot: Spot): Values {
  const { company, ledger } = works;
  const answers = ANSWERS[spot.kind]({
    ...spot,
    dice: ledger.dice,
    photo: (moment) => photoOf(works, hand, spot, moment),
    judgement: () => [ledger.attach(hand, company.judgement)],
  });
  if (templateOf(ledger, KINDS[spot.kind].formId).check)
    answers.signed = signatureOf(hand, ledger.time);
  return { room: spot.room.name, ...answers, date: ledger.day };
}

export function newItem({ company }: Works, hand: Hand, { itemId, pin }: Spot) {
  return {
    itemId,
    pin,
    number: company.nextNumber(hand),
    labelCode: null,
    buildingId: null,
    level: '',
  };
}

type Departures = { formId?: string; values?: Values; submit?: boolean; toCome?: FileRef[] };

export function record(works: Works, hand: Hand, spot: Spot, departures: Departures = {}): void {
  const { ledger } = works;
  const {
    formId = KINDS[spot.kind].formId,
    values = answersAt(works, hand, spot),
    submit = true,
    toCome,
  } = departures;
  const answers = {
    templateId: templateOf(ledger, formId).id,
    edits: editsBetween(BLANK, values),
    submit,
  };
  ledger.run(
    hand,
    'record.create',
    { ...newItem(works, hand, spot), recordId: ledger.dice.id(), ...answers },
    toCome,
  );
}

export const currentRecord = ({ ledger }: Works, { itemId }: Named) =>
  ledger.get('records', ledger.get('items', itemId).current?.recordId ?? '');

/** `showing` is the record as its editor saw it, which may be out of date. */
export function amend(
  works: Works,
  hand: Hand,
  item: Named,
  changes: Values,
  showing = currentRecord(works, item),
) {
  const edits = editsBetween(showing, { ...showing.values, ...changes });
  return works.ledger.run(hand, 'record.edit', {
    itemId: item.itemId,
    recordId: showing.id,
    edits,
    submit: true,
  });
}

export function move(works: Works, hand: Hand, item: Named, to: string, reason?: string): void {
  const showing = currentRecord(works, item);
  const seen = {
    itemId: item.itemId,
    recordId: showing.id,
    from: showing.stage,
    seen: contentOf(showing),
  };
  works.ledger.run(hand, 'record.stage', { ...seen, to, ...(reason && { reason }) });
}

const SENT_BACK_ONE_IN = 12;

/** Records each spot on one day. Two days on, all are approved, a few after being sent back. */
export function installAndApprove(
  works: Works,
  hand: Hand,
  spots: readonly Spot[],
  daysAgo: number,
) {
  const { company, ledger } = works;
  ledger.daysAgo(daysAgo);
  for (const spot of spots) record(works, hand, spot);
  ledger.daysAgo(daysAgo - 1);
  const sentBack = spots.filter((_, index) => index % SENT_BACK_ONE_IN === 1);
  for (const spot of sentBack) {
    move(
      works,
      company.manager,
      spot,
      'sent-back',
      'Please say how to reach this, for the next audit.',
    );
  }
  ledger.daysAgo(daysAgo - 2);
  for (const spot of sentBack) {
    amend(works, hand, spot, { notes: 'Above the ceiling, through the hatch nearest the door.' });
    move(works, hand, spot, 'recorded');
  }
  for (const spot of spots) move(works, company.manager, spot, 'approved');
  return sentBack;
}

export function repair(works: Works, hand: Hand, spot: Spot, more?: Values): void {
  const values = {
    ...answersAt(works, hand, spot),
    ...more,
    notes: 'Put right after the inspection.',
  };
  works.ledger.run(hand, 'record.followUp', {
    itemId: spot.itemId,
    recordId: currentRecord(works, spot).id,
    kind: 'work',
    templateId: templateOf(works.ledger, KINDS[spot.kind].formId).id,
    edits: editsBetween<Values>(BLANK, values),
    submit: true,
  });
}
