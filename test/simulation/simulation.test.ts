import { DEEDS, simulate } from './simulate';

it('breaks no promise in 200 seeded stories, in which every kind of deed takes effect', async () => {
  const applied = await simulate(2027, 200);
  expect([...applied.keys()].sort()).toEqual(Object.keys(DEEDS).sort());
}, 240_000);
