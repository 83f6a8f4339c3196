import type { Disk } from './Disk';
import { NewerStore } from './errors';

/** Must be safe to repeat: after a crash it runs again. */
export type Migration = (disk: Disk) => Promise<void>;

/** The first entry of each list turns format 1 into 2, the next 2 into 3, and so on. */
export const MIGRATIONS: Record<'device' | 'work' | 'copy', readonly Migration[]> = {
  device: [],
  work: [],
  copy: [],
};

export const FORMAT_KEY = 'format';

/** Brings a store up to date. One written by a newer app is left exactly as it is. */
export async function migrate(disk: Disk, migrations: readonly Migration[]): Promise<void> {
  const newest = migrations.length + 1;
  const [stored] = await disk.read([FORMAT_KEY]);
  if (!stored) return disk.write([[FORMAT_KEY, String(newest)]]);

  const format = Number(stored);
  if (!(format <= newest)) throw new NewerStore();
  for (const [step, migration] of migrations.slice(format - 1).entries()) {
    await migration(disk);
    await disk.write([[FORMAT_KEY, String(format + step + 1)]]);
  }
}
