import type { Backend } from '@emberseal/functions/Backend';
import { SharedRows } from '@emberseal/functions/rows/SharedRows';

import { MemoryAccounts } from './MemoryAccounts';
import { MemoryDatabase } from './MemoryDatabase';
import { MemoryMailer } from './MemoryMailer';

export type MemoryBackend = ReturnType<typeof memoryBackend>;

/** Ids that are the same on every run, and sort in the order in which they were made. */
export function countingIds(prefix: string): () => string {
  let count = 0;
  return () => `${prefix}-${String(++count).padStart(6, '0')}`;
}

/** A whole server with no timers or randomness. Its time moves only when `clock.time` is set. */
export function memoryBackend() {
  const clock = { time: Date.UTC(2027, 0, 8, 9) };
  const logged: { level: string; message: string; fields: Record<string, unknown> }[] = [];
  const logAt = (level: string) => (message: string, fields: Record<string, unknown>) => {
    logged.push({ level, message, fields });
  };
  const backend = {
    database: new MemoryDatabase(),
    sharedRows: new SharedRows(),
    accounts: new MemoryAccounts(() => clock.time),
    mailer: new MemoryMailer(),
    log: { info: logAt('info'), warn: logAt('warn'), error: logAt('error') },
    now: () => clock.time,
    newId: countingIds('id'),
    newSecret: countingIds('secret'),
    pause: () => new Promise<void>((resume) => setImmediate(resume)),
    backOff: async () => {},
  } satisfies Backend;
  return { ...backend, clock, logged };
}
