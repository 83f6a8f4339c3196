import {
  admin,
  breaksIn,
  COMPLETE,
  dossierOf,
  fitter,
  manager,
  mate,
  photo,
  SealWorld,
} from '../../../../../test/support/SealWorld';
import { itemIndexes, itemTallies } from '../../items/indexes';
import { statusOf } from '../../items/status';
import { contentOf } from '../rules';

let world: SealWorld;
beforeEach(() => void (world = new SealWorld()));
afterEach(() => expect(breaksIn(world)).toEqual([]));

const tallies = () => itemTallies.flatMap((tally) => tally.of(world.item));
const lastEvent = () => dossierOf(world).events.at(-1);

test('a manager’s approval locks the record, and an inspector’s is refused', () => {
  world.as(fitter).create();
  expect(() => world.as(fitter).move('approved')).toThrow('does not give “Approve” to your role');
  world.as(manager).move('approved');
  expect(world.current.final).toBe('accepted');
  expect(statusOf(world.item)).toBe('approved');
  expect(lastEvent()?.title).toBe('Installation approved');
  expect(() => world.as(manager).move('recorded')).toThrow('no such step');
});

test('admins get no transition that the workflow does not give them', () => {
  const workflow = world.get('workflows', 'installation');
  const transitions = workflow.transitions.map((each) => ({
    ...each,
    roles: ['manager' as const],
  }));
  world.put('workflows', { ...workflow, transitions });
  world.as(fitter).create();
  expect(() => world.as(admin).move('approved')).toThrow('your role');
});

test('a stage cannot be skipped, even by claiming to start further on', () => {
  world.as(fitter).create({ templateId: 'joint_1' }, { room: 'Hall' });
  const before = world.current;
  const leap = {
    itemId: 'seal',
    recordId: before.id,
    from: 'checked',
    to: 'approved',
    seen: contentOf(before),
  };
  expect(() => world.as(manager).move('approved')).toThrow('no such step');
  expect(() => world.as(manager).run('record.stage', leap)).toThrow('still at “Recorded”');
  expect(world.current).toEqual(before);
});

test('a complete draft still has to be submitted before it changes stage', () => {
  world.as(fitter).create({ submit: false });
  expect(tallies()).toContain('drafts:fitter');
  expect(() => world.as(manager).move('approved')).toThrow('complete, submitted');
});

test('sending back needs a reason, and the record waits for its author until resubmitted', () => {
  world.as(fitter).create();
  expect(() => world.as(manager).move('sent-back', '  ')).toThrow('needs a reason');
  world.as(manager).move('sent-back', 'Photo is dark');
  world.as(fitter).edit({ after: [photo('brighter')] }, true);
  expect(tallies()).toEqual(['status:inProgress', 'sentBack:fitter']);
  expect(itemIndexes.unfinished.of(world.item)?.sentBack?.reason).toBe('Photo is dark');

  world.as(fitter).move('recorded');
  expect(tallies()).toEqual(['status:inProgress', 'review:installation:recorded']);
  expect(itemIndexes.review.of(world.item)?.content).toBe(contentOf(world.current));
});

test('a void first record makes its item void, and takes it out of the totals', () => {
  world.as(fitter).create();
  world.as(manager).move('void', 'No hole here');
  expect(statusOf(world.item)).toBe('void');
  expect(tallies()).toEqual([]);
  expect(world.get('census', 'census').auditable).toBe(0);
});

describe('an approval covers what was seen', () => {
  beforeEach(() => void world.as(fitter).create());

  test('it is refused if someone changed the record meanwhile', () => {
    const office = world.offline(manager).move('approved');
    world.as(fitter).edit({ rating: 'EI 30' });
    expect(() => office.sync()).toThrow('changed this record after you saw it');
    expect(world.current.final).toBeNull();
  });

  test('it holds when the approver’s own offline edits came just before it', () => {
    world
      .offline(manager)
      .edit({ rating: 'EI 90' })
      .edit({ notes: 'Checked' })
      .move('approved')
      .sync();
    expect(world.current).toMatchObject({ final: 'accepted', moved: { self: true } });
  });

  test('it is refused when a colleague’s edit merged with the approver’s own', () => {
    const office = world.offline(manager).edit({ rating: 'EI 90' }).move('approved');
    world.as(mate).edit({ notes: 'One face only' });
    expect(() => office.sync()).toThrow('after you saw it');
    expect(world.current.values).toMatchObject({ rating: 'EI 90', notes: 'One face only' });
  });

  test('it holds when a colleague made the very same edit', () => {
    const office = world.offline(manager).edit({ rating: 'EI 90' }).move('approved');
    world.as(mate).edit({ rating: 'EI 90' });
    office.sync();
    expect(world.current.final).toBe('accepted');
  });

  test('a second approval of the same content is noted, and changes nothing', () => {
    const second = world.offline(admin).move('approved');
    const approved = world.as(manager).move('approved').current;
    second.sync();
    expect(world.current).toEqual(approved);
    expect(lastEvent()?.title).toBe('Also moved to Approved');
  });

  test('a send-back that arrives after an approval is refused, naming the approver', () => {
    const late = world.offline(admin).move('sent-back', 'Too dark');
    world.as(manager).move('approved');
    expect(() => late.sync()).toThrow('Test manager has already moved this record to “Approved”');
  });
});

test('approving despite a warning needs a reason, and history keeps both', () => {
  const system = { systemId: null, revision: '', maker: 'Other', reference: 'X1' };
  world.as(fitter).create({}, { ...COMPLETE, system });
  expect(itemIndexes.review.of(world.item)?.warnings).toBe(1);
  expect(() => world.as(manager).move('approved')).toThrow('has 1 warning');
  world.as(manager).move('approved', 'Maker’s letter on file');
  expect(lastEvent()).toMatchObject({
    note: 'Maker’s letter on file',
    detail: { warnings: [expect.stringContaining('not in the library')] },
  });
});

describe('a photo that is still on the installer’s phone', () => {
  const { hash } = photo('first').original;
  beforeEach(() => void world.as(fitter).create({}, COMPLETE, [hash]));

  test('makes approval need a reason, and is remembered as missing', () => {
    expect(() => world.as(manager).move('approved')).toThrow('1 file still to come');
    world.as(manager).move('approved', 'Seen on site');
    expect(world.current.missing).toEqual([[hash.slice(0, 16)]]);
    expect(world.item.current?.evidence).toEqual(world.current.missing);
  });

  test('is no obstacle once it has arrived', () => {
    world.as(fitter).run('files.confirm', { hashes: [hash] });
    expect(world.as(manager).move('approved').current.missing).toBeUndefined();
  });
});

test('only an approval of one’s own work is marked as self-approval', () => {
  expect(world.approved().current.moved?.self).toBeUndefined();
  world
    .as(manager)
    .newWork({ room: 'Riser', after: [photo('own')] })
    .move('approved');
  expect(lastEvent()?.detail).toMatchObject({ self: true });
});
