import { field, formWith, photoNamed, sealedBundle } from '../../../../../test/support/forms';
import { fits } from '../../schema/validator';
import { answersOf, attachmentsIn } from '../answers';
import { digestOf } from '../digest';
import { fieldsOf } from '../fields';
import { carriedValues, withDefaults, withoutSignatures } from '../filling/carry';
import { copiesFor, countCopied, stillCopied, withoutCopied } from '../filling/copying';
import { evidenceToAdd, sectionSummary } from '../filling/progress';
import { drawingOf } from '../filling/signatures';
import { valuesToSave, withAnswerAt } from '../filling/typing';
import { Signature } from '../model';
import { issueWording, outcomeOf } from '../outcome';
import { STARTER_FORMS } from '../starters';

const { 'penetration-seal': seal, 'fire-door': door } = STARTER_FORMS;
const TODAY = '2027-03-01';

describe('a folded section', () => {
  const section = (title: string) => seal.sections.find((one) => one.title === title)?.fields ?? [];

  test('names its photos, and any answer that says little by itself', () => {
    const pipe = { service: 'Steel pipe', serviceSize: 22, insulation: 'None' };
    const values = { ...sealedBundle, services: [{ id: 'row', values: pipe }] };
    expect(sectionSummary(seal, section('After'), values)).toBe('After photo · Faces sealed: One');
    expect(sectionSummary(seal, section('Services'), values)).toMatch(
      /^Steel pipe, 22\smm, Insulation: None$/,
    );
  });

  test('lists the evidence that could still be added', () => {
    expect(evidenceToAdd(section('Sign-off'), { notes: 'Dusty' })).toEqual([
      'Clip',
      'Attachment',
      'Signed',
    ]);
  });

  test('hides only the copies that nobody has changed', () => {
    const copied = { orientation: 'Wall', thickness: 100 };
    const folded = stillCopied(section('Before'), { ...copied, thickness: 140 }, copied);
    expect(folded.map(({ key }) => key)).toEqual(['orientation']);
  });
});

describe('reading a record', () => {
  test('answers read as words, and a hidden one is never reported', () => {
    const sections = answersOf(seal, {
      ...sealedBundle,
      shape: 'Round',
      diameter: 1200,
      hasServices: false,
    });
    const lines = sections.flatMap(({ answers }) =>
      answers.map(({ label, text }) => `${label}: ${text}`),
    );
    expect(lines).toEqual(
      expect.arrayContaining(['Diameter: 1,200 mm', 'Contains services: No', 'Date: 8 Jan 2027']),
    );
    expect(lines.join()).not.toMatch(/Width|Cable bundle/);
  });

  test('lists show the marked answers and photos', () => {
    expect(digestOf(seal, sealedBundle)).toEqual({
      location: 'Riser 2',
      summary: 'EI 60 · Cable bundle · Double batt',
      before: photoNamed('before').original,
      after: photoNamed('after').original,
      failing: false,
    });
  });

  test('an unmarked form shows its first photos and answers', () => {
    const form = formWith(field('Door', 'text'), field('Shut', 'yesNo'), field('views', 'photo'));
    const [first, second] = [photoNamed('first'), photoNamed('second')];
    expect(digestOf(form, { Door: 'D4', Shut: false, views: [first, second] })).toMatchObject({
      summary: 'D4 · Shut: No',
      before: first.original,
      after: second.original,
    });
  });

  test('photos inside rows count among the attachments', () => {
    const findings = [{ id: 'a', values: { evidencePhoto: [photoNamed('hole')] } }];
    expect(attachmentsIn({ findings, materials: ['Collar'] })).toEqual([photoNamed('hole')]);
  });

  test('a door check fails on one failing answer, and never passes unreached', () => {
    const faulty = { use: 'Communal', reached: true, selfCloses: false };
    expect(outcomeOf(door, faulty)).toEqual({ verdict: 'fail' });
    expect(issueWording(door, faulty)?.title).toBe('Fire door check, Self-closes: No');
    expect(outcomeOf(door, { ...faulty, selfCloses: true })).toEqual({ verdict: 'pass' });
    expect(outcomeOf(door, { ...faulty, reached: false, reason: 'Locked' })).toEqual({
      verdict: 'not_accessible',
      reason: 'Locked',
    });
  });
});

describe('same as last', () => {
  const carried = carriedValues(seal, sealedBundle, seal, { samePlan: true });

  test('it never carries photos, dates, or the size of an opening or a service', () => {
    const { beforePhoto, afterPhoto, date, width, height, ...rest } = sealedBundle;
    expect(carried).toEqual({
      ...rest,
      services: [{ id: 'one', values: { service: 'Cable bundle' } }],
    });
  });

  test('the room stays behind on another plan', () => {
    expect(carriedValues(seal, sealedBundle, seal, { samePlan: false })).not.toHaveProperty('room');
  });

  test('an answer is dropped where a newer version changed its unit or removed its option', () => {
    const version = (unit: string, option: string) =>
      formWith(
        field('depth', 'number', { unit, carry: 'always' }),
        field('kind', 'select', { options: [option], carry: 'always' }),
      );
    expect(
      carriedValues(version('mm', 'Foam'), { depth: 50, kind: 'Foam' }, version('m', 'Batt'), {
        samePlan: true,
      }),
    ).toEqual({});
  });

  test('it replaces nothing that was typed', () => {
    expect(copiesFor(fieldsOf(seal), { room: 'Kitchen' }, carried)).not.toHaveProperty('room');
  });

  test('undoing it keeps what was typed or changed since', () => {
    const values = { ...withDefaults(fieldsOf(seal), carried, TODAY), depth: 50, width: 200 };
    expect(countCopied(values, carried)).toBe(countCopied(carried, carried) - 1);
    expect(withoutCopied(fieldsOf(seal), values, carried)).toEqual({
      depth: 50,
      width: 200,
      date: TODAY,
    });
    const sized = withAnswerAt(values, 'services.one.serviceSize', 22);
    expect(withoutCopied(fieldsOf(seal), sized, carried).services).toEqual([
      { id: 'one', values: { serviceSize: 22, quantity: 1 } },
    ]);
  });
});

describe('saving', () => {
  test('a draft keeps a hidden answer and a submitted record drops it', () => {
    const values = { room: ' Riser ', shape: 'Round', width: 450 };
    expect(valuesToSave(seal, values, false)).toEqual({ ...values, room: 'Riser' });
    expect(valuesToSave(seal, values, true)).toEqual({ room: 'Riser', shape: 'Round' });
  });

  test('a signature is cropped to its ink, and a correction leaves it out', () => {
    const drawing = { path: 'M4 4L4 4 44 14', width: 48, height: 18 };
    expect(
      drawingOf([
        {
          points: [
            { x: 100, y: 50 },
            { x: 140, y: 60 },
          ],
        },
      ]),
    ).toEqual(drawing);
    expect(drawingOf([])).toBeNull();
    const signed = { ...drawing, name: 'Test inspector', at: 0 };
    expect(withoutSignatures(seal, { ...sealedBundle, signed })).toEqual(sealedBundle);
  });

  test('a minute of scribbling still makes a signature that a record can hold', () => {
    const points = Array.from({ length: 20_000 }, (_, step) => ({ x: step % 600, y: step % 400 }));
    expect(fits(Signature, { ...drawingOf([{ points }]), name: 'Test inspector', at: 0 })).toBe(
      true,
    );
  });
});
