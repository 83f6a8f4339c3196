import { historyBreak } from '@emberseal/domain/history/verify';
import { resultId } from '@emberseal/domain/inspections/model';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { byId } from '@emberseal/domain/lists/keyBy';
import { sum } from '@emberseal/domain/lists/sumOf';

import { memoryBackend } from '../../../test/support/memory/memoryBackend';
import { MemoryMediaStore } from '../../../test/support/memory/MemoryMediaStore';
import { LARGE, seedDataSet, USUAL, WAITING } from '../dataSet';
import { nth, times } from '../dice';

test.each([
  [[20, 5000, 1000, 300], USUAL],
  [[200, 50_000, 10_000, 5000], LARGE],
])('a size has %j sites, items, items on its largest site and on a plan', (expected, size) => {
  expect([size.length, sum(size.flat()), sum(nth(size, 0)), Math.max(...size.flat())]).toEqual(
    expected,
  );
});

test('copied sites share no id or number with their originals, and their histories verify', async () => {
  const founding = { storeFor: () => new MemoryMediaStore() };
  const { sites, shared } = await seedDataSet(memoryBackend(), 7, founding);
  const ledgers = [...sites([[WAITING + 10], ...times(9, () => [30, 20])])].map(
    ({ ledger }) => ledger,
  );
  const templates = byId(shared.all('templates'));

  const items = ledgers.flatMap((ledger) => ledger.all('items'));
  expect(new Set(items.flatMap(({ id, number }) => [id, number])).size).toBe(2 * 960);
  expect(items.flatMap(({ current }) => current?.review?.warnings ?? [])).toEqual(
    times(WAITING, () => 0),
  );

  for (const ledger of ledgers) {
    const records = ledger.all('records');
    const chains = groupBy(ledger.all('events'), ({ subjectId }) => subjectId);
    for (const item of ledger.all('items')) {
      expect(
        historyBreak({ item, records, templates, events: chains.get(item.id) ?? [] }),
      ).toBeNull();
      expect(ledger.get('plans', item.pin?.planId ?? '').buildingId).toBe(item.buildingId);
    }
    for (const { id, inspectionId, itemId } of ledger.all('results')) {
      expect(id).toBe(
        resultId(ledger.get('inspections', inspectionId).id, ledger.get('items', itemId).id),
      );
    }
  }
}, 180_000);
