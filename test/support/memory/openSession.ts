import type { Services } from '@emberseal/mobile/src/sync/Services';
import { Session } from '@emberseal/mobile/src/sync/Session';

export type Login = Readonly<{ email: string; password: string }>;

/** The app without its screens, after its first try at a sync. End it with `session.stop()`. */
export async function openSession(services: Services, login?: Login) {
  const session = new Session(services);
  await session.start();
  if (login) await session.signIn(login.email, login.password);
  const state = session.state.get();
  if (state.phase !== 'open') throw new Error(`The session is ${state.phase}.`);
  await state.workspace.scheduler.nudge();
  return { session, workspace: state.workspace };
}
