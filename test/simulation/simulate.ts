import { setImmediate as quiet } from 'node:timers/promises';

import fc from 'fast-check';

import { SHARED } from '@emberseal/domain/commands/collections';
import { COMMANDS, type Request } from '@emberseal/domain/commands/registry';

import { MISHAPS, type MishapName } from './mishaps';
import { OFFICE_DEEDS } from './officeDeeds';
import { locksHold, ownWorkShows, promisesHold } from './promises';
import { FAULTS, Scene, SITES, type Fault } from './Scene';
import { EVERYDAY, SITE_DEEDS } from './siteDeeds';
import { NothingToChoose, Turn } from './Turn';

export const DEEDS = { ...SITE_DEEDS, ...OFFICE_DEEDS };

type Happening =
  { deed: keyof typeof DEEDS; phone?: number } | { mishap: MishapName } | { sync: Fault[] };
type Step = Happening & { phone: number; site: string; picks: number[] };

const oneOf = <T>(options: readonly T[]) => fc.noBias(fc.constantFrom(...options));
const namesIn = <T extends object>(table: T) => Object.keys(table) as (keyof T)[];
const faults = fc.array(oneOf<Fault>([null, null, null, null, null, ...FAULTS]), { maxLength: 5 });

const happening: fc.Arbitrary<Happening> = fc.oneof(
  { weight: 6, arbitrary: fc.record({ deed: oneOf(EVERYDAY) }) },
  { weight: 6, arbitrary: fc.record({ deed: oneOf(namesIn(SITE_DEEDS)) }) },
  // Mostly on the admin's phone, since the others refuse most of these at once.
  {
    weight: 4,
    arbitrary: fc.record({ deed: oneOf(namesIn(OFFICE_DEEDS)), phone: oneOf([2, 2, 1]) }),
  },
  { weight: 5, arbitrary: fc.record({ sync: faults }) },
  { weight: 3, arbitrary: fc.record({ mishap: oneOf(namesIn(MISHAPS)) }) },
  {
    weight: 1,
    arbitrary: fc.record({ mishap: oneOf<MishapName>(['crashSoon', 'deliverDelayed']) }),
  },
);

const circumstances = fc.record({
  phone: oneOf([0, 1, 2]),
  site: oneOf([SITES[0], SITES[0], SITES[0], SITES[0], SITES[0], SITES[1]]),
  picks: fc.array(fc.nat(35), { minLength: 5, maxLength: 5 }),
});

const story = fc.array(
  fc.tuple(happening, circumstances).map(([what, where]): Step => ({ ...where, ...what })),
  { maxLength: 150, size: 'max' },
);

async function perform(scene: Scene, turn: Turn, step: Step): Promise<void> {
  const { handset } = turn;
  try {
    if ('mishap' in step) return await MISHAPS[step.mishap](scene, turn);
    if ('sync' in step) {
      handset.services.server.network = scene.network(step.sync);
      return await handset.sync();
    }
    const payload = await DEEDS[step.deed](turn);
    const scope = COMMANDS[step.deed].scope === 'shared' ? SHARED : turn.scope;
    const id = await handset.save({ type: step.deed, scope, payload } as Request);
    if (id) scene.saved.set(id, { handset, type: step.deed, typed: turn.typed });
  } catch (error) {
    if (!(error instanceof NothingToChoose)) throw error;
  }
}

/** Starts some work and lets everything run until it ends, hangs on the network or is killed. */
async function advance(scene: Scene, locked: Map<string, unknown>, work: () => unknown) {
  const queued = scene.handsets.map(({ workspace }) => workspace.store.outbox.get());
  scene.backend.clock.time += 60_000;
  work();
  await quiet();
  for (const [index, handset] of scene.handsets.entries()) {
    if (handset.surprises.length) throw handset.surprises[0];
    if (!handset.killed) continue;
    await handset.launch();
    await ownWorkShows(scene, handset, new Set(queued[index]?.map(({ id }) => id)));
  }
  await locksHold(scene, locked);
}

async function clearTheLine(scene: Scene): Promise<void> {
  for (const handset of scene.handsets) {
    Object.assign(handset, { full: false, writesLeft: Infinity });
    handset.services.server.network = scene.network();
  }
  for (const deliver of scene.delayed.splice(0)) await deliver();
  await quiet();
  for (const handset of scene.handsets) {
    await handset.sync();
    // A request that was stuck can be applied after its twin was refused. Retry finds that out.
    for (const { id, refusal } of handset.workspace.store.outbox.get()) {
      if (refusal) await handset.workspace.reconsider(id, 'retry');
    }
    await handset.sync();
  }
  for (const handset of scene.handsets) await handset.sync();
}

async function play(steps: readonly Step[], applied: Map<string, number>): Promise<void> {
  const scene = await Scene.set();
  const locked = new Map<string, unknown>();
  for (const step of steps) {
    const handset = scene.handsets[step.phone];
    const turn = handset && new Turn(handset, step.site, step.picks);
    await advance(scene, locked, () => turn && handset.attempt(() => perform(scene, turn, step)));
  }
  await clearTheLine(scene);
  await advance(scene, locked, () => {});
  await promisesHold(scene);
  for (const [id, { type }] of scene.saved) {
    if (scene.applied.has(id)) applied.set(type, (applied.get(type) ?? 0) + 1);
  }
}

/**
 * Plays seeded stories, and gives how many commands of each type took effect. A broken promise is
 * thrown, with the shortest story that still breaks it.
 */
export async function simulate(seed: number, runs: number): Promise<Map<string, number>> {
  const applied = new Map<string, number>();
  const property = fc.asyncProperty(story, (steps) => play(steps, applied));
  await fc.assert(property, { seed, numRuns: runs, unbiased: true, includeErrorInReport: true });
  return applied;
}
