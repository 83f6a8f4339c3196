import { SHARED } from '@emberseal/domain/commands/collections';
import type { Field, Values } from '@emberseal/domain/forms/model';
import { contentOf } from '@emberseal/domain/records/rules';

import { field, formWith, photoNamed } from '../../../../../../test/support/forms';
import { memorySite, type MemorySite } from '../../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../../test/support/memory/Phone';
import type { Editing } from '../Editing';
import { openRecord, templateInUse, type RecordRequest } from '../openRecord';
import { NOWHERE } from '../saveRequest';
import { typingShelf } from '../typing';

const room = field('room', 'text', { required: true, carry: 'always' });
const notes = field('notes', 'text');
const NEW = { intent: 'new', formId: 'trial' } as const;

let site: MemorySite;
let phone: Phone;

const publish = (basedOn: number, ...fields: Field[]) =>
  site.admin.run('form.publish', SHARED, { formId: 'trial', basedOn, design: formWith(...fields) });
const onServer = <C extends 'records' | 'events' | 'conflicts' | 'items'>(collection: C) =>
  site.organisation.rows(site.siteId, collection);

async function open(request: Partial<RecordRequest> = {}, on = phone) {
  const opened = await openRecord(on.workspace, {
    siteId: site.siteId,
    itemId: 'seal',
    ...request,
  });
  if (typeof opened === 'string') throw new Error(`It opened as "${opened}".`);
  return opened;
}

async function type(editing: Editing, values: Values) {
  editing.type({ ...editing.values, ...values });
  await new Promise(setImmediate);
  return editing;
}

async function record(values: Values, request: Partial<RecordRequest> = NEW, on = phone) {
  await (await type(await open(request, on), values)).save(true);
  await on.sync();
}

async function approve() {
  for (const { id: recordId, itemId, stage: from, ...content } of await onServer('records')) {
    await site.manager.run('record.stage', site.siteId, {
      itemId,
      recordId,
      from,
      to: 'approved',
      seen: contentOf(content),
    });
  }
  await phone.sync();
}

beforeEach(async () => {
  site = await memorySite();
  await publish(0, room, notes, field('view', 'photo'), field('signed', 'signature'));
  phone = await Phone.signedIn(site, site.inspector);
});

test('an untouched new record leaves nothing behind, and uses no number', async () => {
  const leave = (await open({ ...NEW, itemId: 'slip' })).enter();
  leave();
  await record({ room: 'Riser' });
  expect(phone.workspace.unsent()).toEqual({ changes: 0, uploads: 0, drafts: 0 });
  expect(await onServer('items')).toMatchObject([{ number: expect.stringMatching(/-0001$/) }]);
});

test('a killed app reopens a new record with its typing and its number', async () => {
  const { number } = (await type(await open(NEW), { notes: 'Half a sen' })).look.get();
  await phone.launch();
  const reopened = await open();
  expect(reopened.values).toEqual({ notes: 'Half a sen' });
  expect(await reopened.save(false)).toBe(number);
});

test('Save tapped three times makes one record and one event', async () => {
  const editing = await type(await open(NEW), { room: 'Riser ' });
  await Promise.all([editing.save(true), editing.save(true), editing.save(false)]);
  await phone.sync();
  expect(await onServer('records')).toMatchObject([
    { values: { room: 'Riser' }, status: 'submitted' },
  ]);
  expect((await onServer('events')).filter(({ subjectId }) => subjectId === 'seal')).toHaveLength(
    1,
  );
});

test('a crash just after a save does not bring the saved typing back', async () => {
  const editing = await type(await open(NEW), { room: 'Riser' });
  const left = typingShelf(phone.workspace).get();
  await editing.save(true);
  await typingShelf(phone.workspace).put(...left);
  await expect(open(NEW)).rejects.toThrow('"read"');
  expect(phone.workspace.unsent().drafts).toBe(0);
});

test('a photo that finishes storing after Save is kept as typing on that record', async () => {
  const editing = await type(await open(NEW), { room: 'Riser' });
  await editing.save(false);
  await type(editing, { view: [photoNamed('late')] });
  expect((await open()).values).toEqual({ room: 'Riser', view: [photoNamed('late')] });
});

test('a full disk and an over-long answer are reported, and the typing stays', async () => {
  const editing = await type(await open(NEW), { notes: 'x'.repeat(10_001) });
  await expect(editing.save(false)).rejects.toThrow('limit of 10,000 characters');
  phone.services.storage.before = ({ method }) => {
    if (method === 'setMany') throw new Error('database or disk is full');
  };
  await type(editing, { room: 'Riser' });
  expect(editing.look.get().failure).toBeInstanceOf(Error);
  expect(Object.keys(editing.values)).toEqual(['notes', 'room']);
});

describe('a sync that finishes while an inspector is typing', () => {
  async function typeWhileColleagueChanges(theirs: Values) {
    await record({ room: 'Riser' });
    const editing = await type(await open({ intent: 'edit' }), { notes: 'Mi' });
    await record(theirs, { intent: 'edit' }, await Phone.signedIn(site, site.manager));
    await phone.sync();
    const shown = (await onServer('records')).map((synced) => editing.follow(synced));
    await (await type(editing, { notes: 'Mine' })).save(true);
    await phone.sync();
    return shown;
  }

  test('shows a colleague’s change to another field, and saving keeps both', async () => {
    expect(await typeWhileColleagueChanges({ room: 'Lobby' })).toEqual([
      { room: 'Lobby', notes: 'Mi' },
    ]);
    expect(await onServer('records')).toMatchObject([{ values: { room: 'Lobby', notes: 'Mine' } }]);
    expect(await onServer('conflicts')).toEqual([]);
  });

  test('never overwrites the field being typed in, and the clash is listed', async () => {
    expect(await typeWhileColleagueChanges({ notes: 'Theirs' })).toEqual([
      { room: 'Riser', notes: 'Mi' },
    ]);
    expect(await onServer('conflicts')).toMatchObject([{ field: 'notes', cause: 'bothChanged' }]);
  });
});

test('a draft open on v1 keeps its fields when v2 arrives, and the server accepts it', async () => {
  await type(await open(NEW), { room: 'Riser', notes: 'Dropped in v2' });
  await publish(1, room, field('batch', 'text', { required: true }));
  await phone.sync();
  await (await open()).save(true);
  await phone.sync();
  expect(await onServer('records')).toMatchObject([
    { templateId: 'trial_1', status: 'submitted', values: { notes: 'Dropped in v2' } },
  ]);
});

test('the form last used opens without asking, and offers its answers', async () => {
  await expect(open({ intent: 'new' })).rejects.toThrow('"chooseForm"');
  await record({ room: 'Riser', notes: 'Only this one' });
  const next = await open({ intent: 'new', itemId: 'next' });
  expect(next.values).toEqual({});
  next.copy();
  expect(next.values).toEqual({ room: 'Riser' });
  next.clearCopy();
  expect(next.values).toEqual({});
});

test('a saved draft moves to another form with the answers that fit, saved or not', async () => {
  await (await type(await open(NEW), { room: 'Riser', view: [photoNamed('a')] })).save(false);
  const editing = await type(await open(), { notes: 'Unsaved' });
  await editing.changeForm((await templateInUse(phone.workspace, 'linear-joint'))!);
  await editing.save(false);
  await phone.sync();
  const [moved] = await onServer('records');
  expect(moved?.templateId).toBe('linear-joint_1');
  expect(moved?.values).toEqual({ room: 'Riser', notes: 'Unsaved', date: expect.any(String) });
});

describe('following up an approved record', () => {
  const answers = { room: 'Riser', notes: 'First', view: [photoNamed('old')] };

  beforeEach(async () => {
    await record({
      ...answers,
      signed: { name: 'Test', at: 0, path: 'M1 1L2 2', width: 4, height: 4 },
    });
    await approve();
  });

  test('a correction starts from every answer but the signature', async () => {
    expect((await open({ intent: 'correction' })).values).toEqual(answers);
    await record({ room: 'Lobby' }, { intent: 'correction' });
    const records = await onServer('records');
    expect(records.find(({ follows }) => follows)?.values).toEqual({ ...answers, room: 'Lobby' });
    expect(records.find(({ final }) => final)?.values).toMatchObject(answers);
  });

  test('new work shows the old photo beside an empty field, and never saves it', async () => {
    const request = { intent: 'work', formId: 'trial' } as const;
    expect((await open(request)).look.get().earlier).toMatchObject(answers);
    await record({ notes: 'Resealed' }, request);
    expect((await onServer('records')).find(({ follows }) => follows)?.values).toEqual({
      room: 'Riser',
      notes: 'Resealed',
    });
  });
});

test('a fresh check survives a restart though its answers so far match the last one', async () => {
  await record({ room: 'Riser', notes: 'Sound' });
  await type(await open({ intent: 'work', formId: 'trial' }), { notes: 'Sound' });
  await phone.launch();
  expect((await open()).began.kind).toBe('work');
});

test('a draft saved on an inspection still belongs to it when opened from elsewhere', async () => {
  await (await type(await open({ ...NEW, inspectionId: 'doors' }), { room: 'Hall' })).save(false);
  await phone.launch();
  const reopened = await open();
  expect(reopened.began.inspectionId).toBe('doors');
  await reopened.save(true);
  expect((await open({ intent: 'edit' })).began.inspectionId).toBeUndefined();
});

test('a new record with no plan is saved on the level that was chosen for it', async () => {
  const editing = await type(await open(NEW), { room: 'Riser' });
  editing.locate({ buildingId: site.buildingId, level: 'Roof' });
  await editing.save(true);
  await phone.sync();
  expect(await onServer('items')).toMatchObject([{ buildingId: site.buildingId, level: 'Roof' }]);
});

test('a new record with no plan starts in the only building, and in neither of two', async () => {
  await record({ room: 'Riser' }, { ...NEW, place: NOWHERE });
  expect(await onServer('items')).toMatchObject([{ buildingId: site.buildingId }]);

  const startsIn = async () => {
    await phone.sync();
    return (await open({ ...NEW, itemId: 'next', place: NOWHERE })).began.place?.buildingId;
  };
  const annexe = { buildingId: 'annexe', name: 'Annexe', floors: null, order: 1 };
  await site.manager.run('building.add', site.siteId, annexe);
  expect(await startsIn()).toBeNull();
  await site.manager.run('building.remove', site.siteId, { buildingId: 'annexe' });
  expect(await startsIn()).toBe(site.buildingId);
});
