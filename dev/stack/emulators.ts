import { copyFile, open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import spawn from 'nano-spawn';
import { onExit } from 'signal-exit';

import { buildFunctions } from '../../scripts/build/functions';
import { inRoot } from '../../scripts/root';
import { portOf, urlOf, type Service, type StackAddress } from './address';
import { serverEnvironment } from './environment';
import type { Stop } from './listening';

export type EmulatorOptions = Readonly<{
  stack: StackAddress;
  listenOn: string;
  /** Takes the CLI's configuration, the functions' bundle and the logs. */
  directory: string;
  /** Where accounts and documents are kept between runs, if they are. */
  keepDataIn?: string;
}>;

async function writeProject({ stack, listenOn, directory }: EmulatorOptions) {
  const on = (service: Service) => ({ host: listenOn, port: portOf(stack, service) });
  const configuration = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators: {
      auth: on('auth'),
      firestore: { ...on('firestore'), websocketPort: portOf(stack, 'firestoreSocket') },
      functions: on('functions'),
      hub: on('hub'),
      logging: on('logging'),
      eventarc: on('eventarc'),
      tasks: on('tasks'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await buildFunctions(path.join(directory, 'functions'));
  // Without this file, the emulator would ask Google's Secret Manager.
  const secrets = `SMTP_URL=${serverEnvironment(stack).SMTP_URL}\n`;
  await writeFile(path.join(directory, 'functions', '.secret.local'), secrets);
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(configuration, null, 2));
  // The CLI refuses a rules file outside its own folder.
  await copyFile(inRoot('firestore.rules'), path.join(directory, 'firestore.rules'));
}

/** Firestore's emulator loads kept data at its first request, which can outlast a sign-in. */
function loadKeptData(stack: StackAddress) {
  const documents = `/v1/projects/${stack.projectId}/databases/(default)/documents`;
  return fetch(`${urlOf(stack, 'firestore')}${documents}/access`, {
    headers: { Authorization: 'Bearer owner' },
  });
}

/** Starts the Auth, Firestore and Functions emulators through the Firebase CLI. */
export async function startEmulators(options: EmulatorOptions): Promise<Stop> {
  const { stack, directory, keepDataIn } = options;
  await writeProject(options);

  const logFile = path.join(directory, 'emulators.log');
  const log = await open(logFile, 'w');
  const keepData = keepDataIn ? ['--import', keepDataIn, '--export-on-exit'] : [];
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only=auth,firestore,functions', '-P', stack.projectId, ...keepData],
    {
      cwd: directory,
      // With CI set, the CLI neither prompts nor looks for updates.
      env: { ...serverEnvironment(stack), CI: 'true', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      stdio: ['ignore', log.fd, log.fd],
      // A second interrupt makes the CLI drop its data and leave Java running. So it is out of
      // reach of Ctrl-C, and gets exactly one, from here.
      detached: true,
    },
  );
  const ended = Promise.allSettled([cli]).then(() => log.close());
  const child = await cli.nodeChildProcess;
  const interrupt = () => {
    if (!child.killed) child.kill('SIGINT');
  };
  onExit(interrupt);

  while (!(await readFile(logFile, 'utf8')).includes('All emulators ready')) {
    if ((child.exitCode ?? child.signalCode) !== null) {
      throw new Error(`The Firebase emulators did not start: the end of ${logFile} says why.`);
    }
    await pause(250);
  }
  if (keepDataIn) await loadKeptData(stack);
  return async () => {
    interrupt();
    await ended;
  };
}
