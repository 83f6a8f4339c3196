import { MemoryStorage } from '../../../../../test/support/memory/MemoryStorage';
import { Disk } from '../Disk';
import { migrate, type Migration } from '../migrations';

const appending =
  (mark: string): Migration =>
  async (disk) => {
    const [steps] = await disk.read(['steps']);
    await disk.write([['steps', (steps ?? '') + mark]]);
  };

describe('migrations', () => {
  it('start a new store at the newest format', async () => {
    const disk = new Disk(new MemoryStorage().open('store'));
    await migrate(disk, [appending('a'), appending('b')]);
    expect(await disk.read(['format', 'steps'])).toEqual(['3', null]);
  });

  it('run in order, and carry on from the one that was cut short', async () => {
    const disk = new Disk(new MemoryStorage().open('store'));
    await migrate(disk, []);
    const crash = () => Promise.reject(new Error('Killed'));
    await expect(migrate(disk, [appending('a'), crash])).rejects.toThrow('Killed');
    await migrate(disk, [appending('a'), appending('b')]);
    expect(await disk.read(['format', 'steps'])).toEqual(['3', 'ab']);
  });
});
