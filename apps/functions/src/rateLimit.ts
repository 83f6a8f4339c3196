import { MINUTE } from '@emberseal/domain/calendar/dates';
import { hashOf } from '@emberseal/domain/history/hashing';

import type { Backend } from './Backend';
import { writing, type Path } from './database/Database';
import { retrying } from './database/retrying';

interface Rate {
  name: string;
  most: number;
  minutes: number;
}

/** Keys share 65,536 counters, so these never pile up and no address can be read back from one. */
const counterPath = ({ name }: Rate, key: string): Path<{ count: number; until: number }> =>
  `rates/${name}-${hashOf(key).slice(0, 4)}`;

/** Counts one try. The count is in the database, so that it holds across instances. */
export function isWithinRate(backend: Backend, rate: Rate, key: string): Promise<boolean> {
  const path = counterPath(rate, key);
  return retrying(backend, async () => {
    const now = backend.now();
    const [stored] = await backend.database.read([path]);
    const fresh = { count: 0, until: now + rate.minutes * MINUTE };
    const { count, until } = stored && stored.data.until > now ? stored.data : fresh;
    if (count >= rate.most) return false;
    await backend.database.commit([writing(path, { count: count + 1, until }, stored)]);
    return true;
  });
}
