import { INDEXES } from '@emberseal/domain/indexes/registry';
import { createRecord } from '@emberseal/domain/records/createRecord';

import { memorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal, roomEdit } from '../../../../../test/support/seals';
import { eachInSlices } from '../slices';

/** A slice is 6 ms, and ends with the step that passes it. */
const STEPS_A_SLICE = 7;
const SEALS = 150;

/** A clock that only `step` moves, by a millisecond, and the most steps taken without giving way. */
function steppedClock() {
  const counts = { steps: 0, inARow: 0, most: 0 };
  jest.spyOn(performance, 'now').mockImplementation(() => counts.steps);
  function step() {
    if (counts.inARow++ === 0) process.nextTick(() => (counts.inARow = 0));
    counts.steps += 1;
    counts.most = Math.max(counts.most, counts.inARow);
  }
  const stepping =
    <Given extends unknown[], Result>(work: (...given: Given) => Result) =>
    (...given: Given) => {
      step();
      return work(...given);
    };
  return { counts, step, stepping };
}

const seals = (siteId: string, room?: string) =>
  Array.from({ length: SEALS }, (_, index) => newSeal(siteId, `s${index}`, room));

afterEach(() => jest.restoreAllMocks());

test('jobs at the same time share one slice', async () => {
  const { counts, step } = steppedClock();
  await Promise.all([1, 2, 3].map(() => eachInSlices(Array(20), step)));
  expect(counts).toMatchObject({ steps: 60, most: STEPS_A_SLICE });
});

test('a large site is parsed a few pages at a time', async () => {
  const site = await memorySite();
  await site.manager.runAll(seals(site.siteId, 'r'.repeat(9000)));
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  const { counts, stepping } = steppedClock();
  const parse = stepping(JSON.parse);
  jest.spyOn(JSON, 'parse').mockImplementation(parse);

  expect(Object.keys(await phone.rooms())).toHaveLength(SEALS);
  expect(counts.steps).toBeGreaterThan(2 * STEPS_A_SLICE);
  expect(counts.most).toBe(STEPS_A_SLICE);
});

test('much unsent work is applied and indexed a little at a time, and its index stays true', async () => {
  const site = await memorySite();
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  const { counts, stepping } = steppedClock();
  const [apply, textOf] = [stepping(createRecord.apply), stepping(INDEXES.recordText.of)];
  jest.spyOn(createRecord, 'apply').mockImplementation(apply);
  const indexing = jest.spyOn(INDEXES.recordText, 'of').mockImplementation(textOf);
  const texts = phone.view.index('recordText');

  await phone.workspace.runAll(seals(site.siteId));
  expect(await texts.load()).toHaveLength(SEALS);
  expect(counts).toMatchObject({ steps: 2 * SEALS, most: STEPS_A_SLICE });

  await phone.workspace.runAll([roomEdit(site.siteId, 's7', 'Lobby', phone.outbox[7]?.id)]);
  expect(texts.get()?.filter(({ text }) => text === 'lobby')).toMatchObject([{ itemId: 's7' }]);
  expect(indexing).toHaveBeenCalledTimes(SEALS + 1);
});
