import type { Backend } from '@emberseal/functions/Backend';
import { Contended, writing, type Path } from '@emberseal/functions/database/Database';

interface Note {
  tags: string[];
  counts?: Record<string, number>;
}

/** What the handlers rely on from any database and any keeper of accounts. */
export function backendContract({ database, accounts, newId }: Backend): void {
  let notes: Path<Note>;
  const note = (id: string): Path<Note> => `${notes}/${id}`;
  beforeEach(() => {
    notes = `organisations/${newId()}/notes`;
  });

  test('documents are read in the order asked, with null for a missing one', async () => {
    await database.commit([
      writing(note('a'), { tags: ['a'] }),
      writing(note('b'), { tags: ['b'] }),
    ]);
    const found = await database.read([note('b'), note('none'), note('a')]);

    expect(found.map((stored) => stored && stored.data.tags)).toEqual([['b'], null, ['a']]);
    expect(await database.read([])).toEqual([]);
  });

  test('a write over a document replaces its maps, and does not merge them', async () => {
    await database.commit([writing(note('a'), { tags: [], counts: { old: 1 } })]);
    const [before] = await database.read([note('a')]);
    await database.commit([writing(note('a'), { tags: [], counts: {} }, before)]);

    expect((await database.list(notes)).get('a')).toEqual({ tags: [], counts: {} });
  });

  test.each([
    ['changed', { tags: ['first'] }, { tags: ['second'] }],
    ['created', null, { tags: ['second'] }],
    ['deleted', { tags: ['first'] }, null],
  ])('nothing is stored if a document was %s since it was read', async (_, first, second) => {
    await database.commit([writing(note('a'), first)]);
    const [stale] = await database.read([note('a')]);
    await database.commit([writing(note('a'), second)]);
    const late = [writing(note('b'), { tags: [] }), writing(note('a'), { tags: ['late'] }, stale)];

    await expect(database.commit(late)).rejects.toThrow(Contended);
    expect([...(await database.list(notes)).values()]).toEqual(second ? [second] : []);
  });

  test('a filter takes any number of values, and gives each match once', async () => {
    await database.commit([
      writing(note('both'), { tags: ['0', '99'] }),
      writing(note('last'), { tags: ['99'] }),
      writing(note('neither'), { tags: ['100'] }),
    ]);
    const anyOf = Array.from({ length: 100 }, (_, index) => String(index));

    expect([...(await database.list(notes, { field: 'tags', anyOf })).keys()]).toEqual([
      'both',
      'last',
    ]);
    expect((await database.list(notes, { field: 'tags', anyOf: [] })).size).toBe(0);
  });

  test('an account is found once made, and its address cannot be used twice', async () => {
    const id = newId();
    const email = `${id}@emberseal.test`;
    expect(await accounts.find(id)).toBeNull();
    await accounts.create({ id, email });

    expect(await accounts.find(id)).toMatchObject({ disabled: false });
    await expect(accounts.create({ id: newId(), email })).rejects.toThrow();
  });

  test('an account is found by its address, disabled, and removed to free that address', async () => {
    const id = newId();
    const email = `${id}@emberseal.test`;
    await accounts.create({ id, email });
    await accounts.setDisabled(id, true);
    expect(await accounts.idOf(email)).toBe(id);
    expect(await accounts.find(id)).toMatchObject({ disabled: true });

    await accounts.remove(id);
    expect(await accounts.idOf(email)).toBeNull();
  });
}
