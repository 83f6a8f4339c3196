import type { Disk } from './Disk';
import { Unreadable } from './errors';
import { FORMAT_KEY, migrate, MIGRATIONS } from './migrations';
import { Shelf } from './Shelf';
import { eachInSlices } from './slices';

type Thing = { id: string };

async function readShelves(disk: Disk): Promise<Map<string, Thing[]>> {
  const keys = (await disk.keys()).filter((key) => key !== FORMAT_KEY);
  const texts = await disk.read(keys);
  const shelves = new Map<string, Thing[]>();
  await eachInSlices(keys.entries(), ([place, key]) => {
    const name = key.slice(0, key.indexOf('/'));
    const things = shelves.get(name) ?? [];
    things.push(JSON.parse(texts[place] ?? ''));
    shelves.set(name, things);
  });
  return shelves;
}

/** One user's unsent work and device settings. It outlives a sign-out, unlike their copy. */
export class Work {
  private readonly shelves = new Map<string, Pick<Shelf<Thing>, 'settled'>>();

  private constructor(
    private readonly disk: Disk,
    private readonly stored: Map<string, Thing[]>,
  ) {}

  static async open(disk: Disk): Promise<Work> {
    await migrate(disk, MIGRATIONS.work);
    try {
      return new Work(disk, await readShelves(disk));
    } catch (cause) {
      throw new Unreadable(cause);
    }
  }

  /** The same shelf for the same name. `order` sorts what was stored, the first time. */
  shelf<T extends Thing>(name: string, order?: (a: T, b: T) => number): Shelf<T> {
    if (!this.shelves.has(name)) {
      const things = (this.stored.get(name) ?? []) as T[];
      this.shelves.set(name, new Shelf(this.disk, name, order ? things.sort(order) : things));
      this.stored.delete(name);
    }
    return this.shelves.get(name) as Shelf<T>;
  }

  async close(): Promise<void> {
    await Promise.all([...this.shelves.values()].map((shelf) => shelf.settled()));
    this.disk.close();
  }
}
