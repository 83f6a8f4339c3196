import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { exportApp } from '../../scripts/build/app';
import { inRoot } from '../../scripts/root';
import { createMailCatcher } from '../mail/catcher';
import { createMediaServer } from '../media/server';
import { portOf, type StackAddress } from './address';
import { startEmulators } from './emulators';
import { serverEnvironment } from './environment';
import { listen, type Stop } from './listening';
import { assertCanStart } from './prerequisites';

export type StackOptions = Readonly<{
  listenOn?: string;
  /** Where data is kept between runs. Without it, the stack starts empty. */
  keepDataIn?: string;
  /** False saves bundling the app for tests that open no browser. */
  withApp?: boolean;
}>;

/**
 * Builds and starts all that the app needs: emulators, media store, mail catcher and web server.
 * It also points this process, and those that it starts, at them.
 */
export async function startStack(
  stack: StackAddress,
  { listenOn = stack.host, keepDataIn, withApp = true }: StackOptions = {},
): Promise<Stop> {
  await assertCanStart(stack);
  Object.assign(process.env, serverEnvironment(stack));

  const directory = inRoot('.cache', stack.projectId);
  const appDirectory = path.join(directory, 'app');
  await rm(directory, { recursive: true, force: true });
  const [stopEmulators] = await Promise.all([
    startEmulators({
      stack,
      listenOn,
      directory,
      keepDataIn: keepDataIn && path.join(keepDataIn, 'emulators'),
    }),
    withApp && exportApp({ project: 'dev/app', directory: appDirectory, flags: ['-p', 'web'] }),
  ]);

  const mail = createMailCatcher();
  const media = createMediaServer({ directory: path.join(keepDataIn ?? directory, 'media') });
  const app = createServer(sirv(appDirectory, { single: true, dev: true, etag: true }));
  const stops = [
    stopEmulators,
    await listen(mail.smtp, stack.host, portOf(stack, 'smtp')),
    await listen(mail.inbox, stack.host, portOf(stack, 'inbox')),
    await listen(media, listenOn, portOf(stack, 'media')),
    await listen(app, stack.host, portOf(stack, 'app')),
  ];
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
  };
}
