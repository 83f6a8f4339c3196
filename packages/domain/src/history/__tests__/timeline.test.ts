import { ann, AuditedSite, bob } from '../../../../../test/support/AuditedSite';
import { dossierOf, fitter, mate, photo, SealWorld } from '../../../../../test/support/SealWorld';
import type { World } from '../../../../../test/support/World';
import { timelineOf } from '../timeline';

function latest(world: World) {
  const { events, templates } = dossierOf(world);
  return timelineOf(events, templates).at(-1);
}

function recorded() {
  const world = new SealWorld();
  world.as(fitter).create();
  return world;
}

test('a photo that was swapped for another can still be seen in the history', () => {
  const world = recorded();
  world.as(fitter).edit({ after: [photo('second')] });
  expect(
    latest(world)
      ?.lines.map(({ to }) => to)
      .sort(),
  ).toEqual(['Added', 'Removed']);
  expect(
    latest(world)
      ?.photos.map(({ id }) => id)
      .sort(),
  ).toEqual(['first', 'second']);
});

test('a sticker is told as it goes on and as it comes off', () => {
  const world = recorded();
  world.run(fitter, 'item.label', { itemId: 'seal', labelCode: 'FS1' });
  expect(latest(world)?.lines).toEqual([{ label: 'Sticker', to: 'FS1' }]);
  world.run(fitter, 'item.label', { itemId: 'seal', labelCode: null });
  expect(latest(world)?.lines).toEqual([{ label: 'Sticker', from: 'FS1', to: 'None' }]);
});

test('taking a pin off its plan is told, and the item keeps its level', () => {
  const world = recorded();
  world.run(fitter, 'item.place', { itemId: 'seal', pin: null });
  expect(latest(world)).toMatchObject({ event: { title: 'Pin taken off the plan' }, lines: [] });
  expect(world.item).toMatchObject({ pin: null, level: 'Level 1' });
});

test('a history that lacks its first event makes no claim about how the item stood', () => {
  const { events, templates } = dossierOf(new SealWorld().approved());
  expect(timelineOf(events.slice(1), templates).at(-1)?.state).toBeNull();
});

test('a fail that lost to a later pass stays in sight, with who gave it', () => {
  const site = new AuditedSite('seal').schedule('audit').start();
  const at = site.now + 1;
  site.give(ann, 'seal', 'pass');
  site.give(bob, 'seal', 'fail', { at });
  expect(latest(site)?.losers).toMatchObject([
    { label: 'Result', text: 'Failed', by: { id: bob.id }, at },
  ]);
});

describe('an issue on the item', () => {
  function raised() {
    const world = recorded();
    const seen = world.run(fitter, 'issue.raise', {
      issueId: 'gap',
      itemId: 'seal',
      inspectionId: null,
      values: { title: 'Gap', severity: 'high', dueDate: '2027-02-07', photos: [photo('gap')] },
    });
    return { world, seen };
  }

  test('shows each edit as old and new words, and an added photo as a picture', () => {
    const { world, seen } = raised();
    const edits = [
      { field: 'severity', value: 'critical', seen },
      { field: 'dueDate', value: null, seen },
      { field: 'remedy', value: 'Reseal', seen: null },
      { field: 'photos', member: 'close-up', value: photo('close-up'), seen: null },
    ];
    world.run(mate, 'issue.edit', { issueId: 'gap', itemId: 'seal', edits });
    expect(latest(world)?.lines).toEqual([
      { label: 'Severity', from: 'High', to: 'Critical' },
      { label: 'Due date', from: '7 Feb 2027', to: 'None' },
      { label: 'Remedy', from: 'None', to: 'Reseal' },
    ]);
    expect(latest(world)?.photos).toEqual([photo('close-up')]);
  });

  test('names its assignee as the organisation knows them', () => {
    const { world } = raised();
    world.put('users', { ...mate, email: 'mate@emberseal.test' });
    const edits = [{ field: 'assignee', value: { id: mate.id, name: 'Old name' }, seen: null }];
    world.run(fitter, 'issue.edit', { issueId: 'gap', edits });
    expect(latest(world)?.lines).toEqual([{ label: 'Assignee', from: 'None', to: mate.name }]);
  });

  test('names a photo that was taken off it', () => {
    const { world, seen } = raised();
    world.run(mate, 'issue.edit', {
      issueId: 'gap',
      edits: [{ field: 'photos', member: 'gap', value: null, seen }],
    });
    expect(latest(world)?.lines).toEqual([{ label: 'Photo', from: 'gap', to: 'None' }]);
  });

  test('keeps the severity that lost when two people changed it', () => {
    const { world, seen } = raised();
    const to = (value: string) => ({ issueId: 'gap', edits: [{ field: 'severity', value, seen }] });
    const at = world.now + 1;
    world.run(fitter, 'issue.edit', to('low'));
    world.run(mate, 'issue.edit', to('critical'), { at });
    expect(latest(world)?.losers).toMatchObject([
      { label: 'Severity', text: 'Critical', by: { id: mate.id } },
    ]);
  });
});
