import { inFilterGroups } from '@emberseal/domain/sync/layout';

import { MemoryDatabase } from '../support/memory/MemoryDatabase';
import { MemoryServer } from '../support/memory/MemoryServer';

/**
 * The documents that some work reads and writes, counted as Firestore bills them: a missing
 * document or an empty query is one read. Listeners and the rules' own reads are not counted.
 */
export async function billFor(work: () => Promise<unknown>) {
  const read = jest.spyOn(MemoryDatabase.prototype, 'read');
  const list = jest.spyOn(MemoryDatabase.prototype, 'list');
  const commit = jest.spyOn(MemoryDatabase.prototype, 'commit');
  const readRows = jest.spyOn(MemoryServer.prototype, 'readRows');
  await work();

  let reads = read.mock.calls.flatMap(([paths]) => paths).length;
  for (const [call, [, filter]] of list.mock.calls.entries()) {
    const queries = filter ? inFilterGroups(filter.anyOf).length : 1;
    reads += Math.max(queries, (await list.mock.results[call]?.value).size);
  }
  for (const { value } of readRows.mock.results) reads += Math.max(1, (await value).length);
  const writes = commit.mock.calls.flatMap(([documents]) => documents).length;
  jest.restoreAllMocks();
  return { reads, writes };
}
