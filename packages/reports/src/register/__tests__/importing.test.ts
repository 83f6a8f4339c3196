import { buffer } from 'node:stream/consumers';

import { SHARED } from '@emberseal/domain/commands/collections';
import { starterFormRequests } from '@emberseal/domain/forms/starters';
import { itemIndexes } from '@emberseal/domain/items/indexes';
import { statusOf } from '@emberseal/domain/items/status';
import { atOnce } from '@emberseal/domain/lists/steps';

import { callsBetweenTurns } from '../../../../../test/support/callsBetweenTurns';
import { openRegister } from '../../../../../test/support/openRegister';
import { largeRegister, OLD_REGISTER } from '../../../../../test/support/registers';
import { Studio } from '../../../../../test/support/reports/Studio';
import {
  admin,
  breaksIn,
  fitter,
  manager,
  PIN,
  SealWorld,
} from '../../../../../test/support/SealWorld';
import { SITE, type World } from '../../../../../test/support/World';
import { paced, type Pace } from '../../paced';
import { Glossary } from '../mapping/Glossary';
import { NO_CHOICES, type Choices } from '../mapping/model';
import { Rows } from '../mapping/Rows';
import { splitServices } from '../mapping/splits';
import { Written } from '../Written';

function newSite(): World {
  const world = new SealWorld();
  for (const { type, payload } of starterFormRequests) world.run(admin, type, payload);
  return world;
}

async function previewed(
  world: World,
  content: string | Uint8Array,
  choices?: Partial<Choices>,
  form = 'penetration-seal',
  pace: Pace = async () => {},
) {
  const register = await openRegister(content, pace);
  const destination = {
    siteId: SITE,
    template: world.get('templates', `${form}_1`),
    listOptions: (id: string) => world.find('lists', id)?.options,
    systems: world.all('systems'),
    buildings: world.all('buildings'),
    levels: world.all('plans').map(({ level }) => level),
    items: world.all('items'),
  };
  const preview = await paced(register.preview(destination, { ...NO_CHOICES, ...choices }), pace);
  const run = (by = manager) => {
    for (const payload of register.payloads(preview)) world.run(by, 'item.import', payload);
  };
  const toMend = async () => buffer((await register.rowsToMend(preview, async () => {})).content);
  return { ...preview, run, toMend };
}

const numbersOn = (world: World) => world.all('items').map(({ number }) => number);
const valuesOn = (world: World) => world.all('records').map(({ values }) => values);

test('an old register comes in split, matched and unverified, with nothing dropped', async () => {
  const world = newSite();
  const register = await openRegister(OLD_REGISTER);
  expect(atOnce(register.likeliestForm(world.all('templates', SHARED), []))?.name).toBe(
    'Penetration seal',
  );
  const { run, unreadable, warnings, remarks } = await previewed(world, OLD_REGISTER);
  expect(() => run(fitter)).toThrow('role does not allow');
  run();

  const items = world.all('items');
  expect(numbersOn(world)).toEqual(['001', '002', '002-2', expect.stringMatching(/^IMP-/)]);
  expect(items.map(({ level }) => level)).toEqual(['Ground', 'Ground', 'Ground', 'Level 1']);
  expect(new Set(items.map(statusOf))).toEqual(new Set(['unverified']));
  expect(
    items.flatMap((item) => itemIndexes.unfinished.of(item) ?? itemIndexes.review.of(item) ?? []),
  ).toEqual([]);
  expect(world.get('census', 'census').auditable).toBe(4);
  expect(breaksIn(world)).toEqual([]);

  const [first, second, third] = valuesOn(world);
  expect(first).toEqual({
    room: 'Riser 1',
    substrate: 'Blockwork',
    rating: 'EI 60',
    shape: 'Rectangular',
    width: 300,
    height: 200,
    hasServices: true,
    services: [
      { id: 'row-1', values: { service: 'PVC pipe', serviceSize: 110, quantity: 2 } },
      { id: 'row-2', values: { service: 'Cable tray' } },
    ],
    materials: ['Double batt', 'Acrylic mastic'],
    date: '2024-04-03',
    notes: 'Resealed\nServices: 2no 110 PVC + tray\nInstaller: Demo Fitter',
  });
  expect(second).toMatchObject({ shape: 'Round', diameter: 110, rating: '1hr' });
  expect(second).not.toHaveProperty('date');
  expect(third).toMatchObject({ rating: '120/60', date: '2024-04-03' });

  expect(unreadable.flatMap(({ problems }) => problems)).toMatchObject([
    { row: 10, column: 'Size', value: 'large' },
    { row: 10, column: 'Date', value: '31/02/2024' },
  ]);
  expect(warnings.filter(({ column }) => column === 'FR').map(({ row }) => row)).toEqual([5, 6]);
  expect(warnings.filter(({ column }) => !column).map(({ row }) => row)).toEqual([7, 11]);
  expect(remarks).toContain('1 building will be added: Main building.');
  expect(remarks).toContain('Kept as text in Notes: Installer.');
});

test('a second import adds nothing, even after an item has moved to another building', async () => {
  const world = newSite();
  (await previewed(world, OLD_REGISTER)).run();
  for (const { id } of world.all('items'))
    world.run(manager, 'item.place', { itemId: id, pin: PIN });
  const again = await previewed(world, OLD_REGISTER.replaceAll(';', '\t'));
  expect([again.fresh.length, again.present.length]).toEqual([0, 4]);
});

test('two offline devices import one file: items come once, and a differing answer is listed', async () => {
  const world = newSite();
  const mine = await previewed(world, OLD_REGISTER);
  const theirs = await previewed(world, OLD_REGISTER, {
    terms: new Map([['field:rating\n1hr', 'E 60']]),
  });
  mine.run();
  theirs.run();
  expect([world.all('items').length, world.all('buildings').length]).toEqual([4, 3]);
  expect(world.all('conflicts')).toMatchObject([{ title: '002 · Required rating' }]);
  expect(breaksIn(world)).toEqual([]);
});

test('a downloaded row imports once, though it repeats a number and the whole file comes again', async () => {
  const world = newSite();
  const file = 'Ref,Room,Size\n07,Riser,300x200\n07,Hall,big\n,Store,small';
  const first = await previewed(world, file);
  first.run();
  (await previewed(world, await first.toMend(), { lenient: true })).run();
  expect(numbersOn(world)).toEqual(['07', '07-2', expect.stringMatching(/^IMP-/)]);
  expect(valuesOn(world)[1]).toEqual({ room: 'Hall', notes: 'Size: big' });
  expect((await previewed(world, file, { lenient: true })).present).toHaveLength(3);
});

test('the same number on another level is another seal', async () => {
  const world = newSite();
  (await previewed(world, 'Ref,Level\n1,L1')).run();
  (await previewed(world, 'Ref,Level\n1,L2\n1,First floor\n1-2,L3')).run();
  expect(numbersOn(world)).toEqual(['1', '1-3', '1-2']);
});

test('a heading’s unit is converted, a range is checked, and a hidden answer goes to the notes', async () => {
  const world = newSite();
  const { run, unreadable } = await previewed(
    world,
    'Ref,Shape,Width (cm)\n1,,"30,5"\n2,round,20\n3,,9000\n4,oval,',
  );
  run();
  expect(valuesOn(world)).toEqual([
    { shape: 'Rectangular', width: 305 },
    { shape: 'Round', notes: 'Width: 200 mm' },
  ]);
  expect(unreadable.map(({ number }) => number)).toEqual(['3', '4']);
});

test('with no notes field, spare columns go into history, and too much text spoils only its row', async () => {
  const world = newSite();
  const file = `Ref,Room,Price\n1,Riser,12.50\n2,Hall,${'9'.repeat(10_000)}`;
  (await previewed(world, file, {}, 'joint')).run();
  expect(numbersOn(world)).toEqual(['1']);
  expect(world.all('events').at(-1)?.note).toBe('From Old register.csv, row 2\nPrice: 12.50');
});

test.each([
  ['3 x 22mm copper', [{ quantity: 3, size: 22, kind: 'copper' }]],
  ['50x50 trunking & 12 cables', [{ kind: '50x50 trunking' }, { kind: '12 cables' }]],
  ['Cat 6, duct Ø200', [{ kind: 'Cat 6' }, { kind: 'duct', size: 200 }]],
])('“%s” is split only as far as is sure', (written, services) => {
  expect(splitServices(written)).toEqual(services);
});

test.each(['xlsx', 'csv'] as const)(
  'a register exported as %s imports with equal values',
  async (format) => {
    const studio = new Studio();
    const from = await studio.site();
    from.seal('007', {
      labelCode: 'QR-1',
      values: { room: '3.10', notes: '=1+1\n"Żółć"; -5', width: 12.5 },
    });
    from.seal('K7-0002', { values: { substrate: 'Stone', materials: ['Collar', 'Foam, pink'] } });
    const file = await studio.make(from, { kind: 'register', filters: {}, format });

    const to = newSite();
    for (const system of from.all('systems')) to.put('systems', system);
    (await previewed(to, file)).run();

    const facts = (world: World) =>
      world.all('items').map(({ number, labelCode, level, buildingId, current }) => {
        const { beforePhoto, afterPhoto, ...values } = world.get(
          'records',
          current?.recordId ?? '',
        ).values;
        const rowless = JSON.stringify(values, (key, value) => (key === 'id' ? undefined : value));
        return [
          number,
          labelCode,
          level,
          world.get('buildings', buildingId ?? '').name,
          JSON.parse(rowless),
        ];
      });
    expect(facts(to)).toEqual(facts(from));
  },
);

test('of forms that fit equally, the most used on the site is suggested, else Penetration seal', async () => {
  const world = newSite();
  const content = 'Ref,Level,Location\n001,Ground,Riser\n002,Ground,Lobby';
  const register = await openRegister(content);
  const suggested = (from = register) =>
    atOnce(from.likeliestForm(world.all('templates', SHARED), world.all('items')))?.name;
  expect(suggested()).toBe('Penetration seal');
  (await previewed(world, content, {}, 'cavity-barrier')).run();
  expect(suggested()).toBe('Cavity barrier');
  expect(suggested(await openRegister(OLD_REGISTER))).toBe('Penetration seal');
});

test('a long register is read and previewed a little at a time, even with its columns mismatched', async () => {
  const { pace, counts } = callsBetweenTurns({
    cells: [Written.prototype, 'set'],
    values: [Glossary.prototype, 'read'],
    namesakes: [Rows.prototype, 'placeKey'],
    answers: [Rows.prototype, 'text'],
  });
  const targets = new Map(Object.entries({ Status: 'number', Ref: 'level' }));
  const { fresh } = await previewed(newSite(), largeRegister(4000), { targets }, undefined, pace);
  expect(fresh).toHaveLength(4000);
  expect(counts.cells.most).toBeLessThan(6000);
  expect(counts.values.most).toBeLessThanOrEqual(50);
  expect(counts.namesakes.most).toBeLessThanOrEqual(250);
  expect(counts.answers.most).toBeLessThanOrEqual(1000);
  for (const { all } of Object.values(counts)) expect(all).toBeGreaterThanOrEqual(4000);
});
