import { person, World } from '../../../../../test/support/World';

describe('dismissing a conflict', () => {
  const [inspector, manager] = [person('inspector'), person('manager')];

  function worldWithConflict() {
    const world = new World();
    const side = { value: 1, text: '1', by: inspector, at: 0 };
    world.put('conflicts', {
      id: 'c',
      cause: 'bothChanged',
      subject: ['records', 'r'],
      itemId: null,
      title: 'K7-0001 · Depth',
      field: 'depth',
      kept: side,
      lost: side,
      userIds: [inspector.id, manager.id],
    });
    return world;
  }

  it('leaves it listed for the other author until they dismiss it too', () => {
    const world = worldWithConflict();
    world.run(inspector, 'conflict.dismiss', { conflictId: 'c' });
    expect(world.get('conflicts', 'c').userIds).toEqual([manager.id]);
    world.run(manager, 'conflict.dismiss', { conflictId: 'c' });
    expect(world.find('conflicts', 'c')).toBeNull();
  });

  it('does nothing when asked by someone whom it does not concern', () => {
    const world = worldWithConflict();
    world.run(person('admin'), 'conflict.dismiss', { conflictId: 'c' });
    expect(world.get('conflicts', 'c').userIds).toHaveLength(2);
  });
});
