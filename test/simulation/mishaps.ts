import { DAY } from '@emberseal/domain/calendar/dates';

import { TEAMS, type Scene } from './Scene';
import type { Turn } from './Turn';

const refusedOn = ({ handset }: Turn) =>
  handset.workspace.store.outbox.get().flatMap(({ id, refusal }) => (refusal ? id : []));

/** What happens to phones and to people's access, whatever they are doing. */
export const MISHAPS = {
  crashSoon(_, turn) {
    turn.handset.writesLeft = turn.pick([0, 1, 2, 3, 4, 5, 6, 8, 12]);
  },
  restart: (_, { handset }) => handset.launch(),
  fillOrFreeStorage(_, turn) {
    turn.handset.full = turn.pick([true, false, false]);
  },
  changeClock(_, turn) {
    turn.handset.services.clock.error = turn.pick([0, -730 * DAY, 400 * DAY, 90_000, -90_000]);
  },
  nightFalls({ backend }) {
    backend.clock.time += DAY;
  },
  backUp(_, { handset }) {
    handset.backup = handset.storage.copy();
  },
  /** What only the lost phone held went with it. All that it had sent must still count once. */
  async restoreBackup(scene, { handset }) {
    const held = handset.workspace.store.outbox.get();
    await handset.launch(handset.backup);
    const restored = new Set(handset.workspace.store.outbox.get().map(({ id }) => id));
    for (const { id } of held) if (!restored.has(id)) scene.saved.delete(id);
  },
  async changeAccess({ organisation }, turn) {
    const team = turn.pick(TEAMS);
    const level = turn.pick(['write', 'write', 'read', null]);
    const { [team]: _before, ...teams } = (await organisation.row(turn.scope, 'sites', turn.scope))
      .teams;
    await organisation.setSiteTeams(turn.scope, level ? { ...teams, [team]: level } : teams);
  },
  changeRole({ organisation }, turn) {
    const { id, role } = turn.handset.person;
    return organisation.changePerson(id, {
      role: turn.pick([role, role, 'admin', 'manager', 'viewer']),
    });
  },
  async deliverDelayed({ delayed }, turn) {
    const deliver = turn.pick(delayed);
    delayed.splice(delayed.indexOf(deliver), 1);
    await deliver();
  },
  retryRefused: (_, turn) => turn.handset.workspace.reconsider(turn.pick(refusedOn(turn)), 'retry'),
  discardRefused(scene, turn) {
    const id = turn.pick(refusedOn(turn));
    scene.saved.delete(id);
    return turn.handset.workspace.reconsider(id, 'discard');
  },
} satisfies Record<string, (scene: Scene, turn: Turn) => void | Promise<void>>;

export type MishapName = keyof typeof MISHAPS;
