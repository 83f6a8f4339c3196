import { deleteApp } from 'firebase/app';

import { WIRE_FORMAT } from '@emberseal/domain/sync/wire';

import { TokenLost, Unreachable } from '../../Server';
import { BULK_MS } from '../bounded';
import { FirebaseServer } from '../FirebaseServer';

// The real SDK runs on a scripted network. It takes hold of `fetch` as it loads.
jest.mock('firebase/app', () => {
  globalThis.fetch = jest.fn();
  return jest.requireActual('firebase/app');
});
jest.mock('../persistence', () => ({ persistence: [] }));

const network = jest.mocked(fetch);
const answering =
  (body: object, status = 200) =>
  async () =>
    Response.json(body, { status });
const page = (status: number) => async () => new Response('<h1>Guest Wi-Fi</h1>', { status });
const authError = (message: string) => answering({ error: { message } }, 400);

type Trouble = [string, () => Promise<Response>];
const OUTAGE: Trouble = [
  'a 503',
  answering({ error: { message: 'UNAVAILABLE', status: 'UNAVAILABLE' } }, 503),
];
const BAD_NETWORKS: Trouble[] = [
  ['a dropped connection', () => Promise.reject(new TypeError('Failed to fetch'))],
  ['a captive portal', page(200)],
  ["a proxy's 401", page(401)],
  ["a proxy's 403", page(403)],
  ['a request that hangs', () => new Promise(() => {})],
];

const owner = { orgId: 'org', id: 'user' };
const reportError = jest.fn();
const complaints = [reportError, jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
let server: FirebaseServer;
const checkIn = () => server.call('checkIn', { format: WIRE_FORMAT, userId: 'user', device: null });
const readRows = () =>
  server.readRows({
    orgId: 'org',
    scope: 'site',
    collection: 'items',
    after: { seq: 0, id: null },
    limit: 1,
  });
const signIn = () => server.signIn('user@emberseal.test', 'password');

async function signedIn() {
  const session = { localId: 'user', idToken: 'token', refreshToken: 'refresh', expiresIn: '3600' };
  network.mockImplementation(answering({ ...session, users: [{ localId: 'user' }] }));
  await signIn();
  network.mockClear();
}

const expireToken = () => jest.setSystemTime(Date.now() + 2 * 60 * 60_000);

async function failureOf(request: Promise<unknown>): Promise<unknown> {
  const failure = request.catch((error) => error);
  await jest.advanceTimersByTimeAsync(2 * BULK_MS);
  return failure;
}

/** The SDK keeps a session under the app's name, so each test has its own. */
function launch() {
  const options = { projectId: 'demo-scripted', apiKey: 'key' };
  server = new FirebaseServer(options, reportError, expect.getState().currentTestName);
}

beforeEach(() => {
  for (const complaint of complaints) complaint.mockClear();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  launch();
});
afterEach(() => deleteApp(server.firebase.app));

describe.each([...BAD_NETWORKS, OUTAGE])('%s', (_, answer) => {
  test('is no verdict on a password', async () => {
    network.mockImplementation(answer);
    expect(await failureOf(signIn())).toBeInstanceOf(Unreachable);
  });

  test('is neither a refusal nor an empty page', async () => {
    await signedIn();
    network.mockImplementation(answer);

    expect(await failureOf(checkIn())).toBeInstanceOf(Unreachable);
    expect(await failureOf(readRows())).toBeInstanceOf(Unreachable);
    expect(await failureOf(server.readOwned(owner, 'drafts'))).toBeInstanceOf(Unreachable);
    expect(await failureOf(server.writeOwned(owner, 'drafts', 'id', null))).toBeInstanceOf(
      Unreachable,
    );
    expect(network).toHaveBeenCalledTimes(4);
  });

  test('is neither logged nor reported, however long it lasts', async () => {
    await signedIn();
    network.mockImplementation(answer);
    for (let attempt = 0; attempt < 4; attempt++) await failureOf(readRows());
    expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  test('in a token refresh sends no call, and keeps the user signed in', async () => {
    await signedIn();
    expireToken();
    network.mockImplementation(answer);

    expect(await failureOf(checkIn())).toBeInstanceOf(Unreachable);
    expect(network.mock.calls.map(([url]) => url)).toEqual([expect.stringContaining('/token')]);

    const token = { access_token: 'fresh', refresh_token: 'refresh', expires_in: '3600' };
    network.mockImplementation(answering({ ...token, result: { now: 1 } }));
    expect(await checkIn()).toEqual({ now: 1 });
    expect(network.mock.lastCall?.[1]?.headers).toMatchObject({ Authorization: 'Bearer fresh' });
  });
});

test('a read that Firestore keeps denying is reported once, and a passing denial is not', async () => {
  await signedIn();
  const denial = answering({ error: { status: 'PERMISSION_DENIED' } }, 403);
  async function reading(...answers: (() => Promise<Response>)[]) {
    for (const answer of answers) {
      network.mockImplementation(answer);
      await failureOf(readRows());
    }
  }

  await reading(denial, denial, answering([]), denial, denial);
  expect(reportError).not.toHaveBeenCalled();
  await reading(denial, denial);
  expect(reportError.mock.calls.map(([{ name }]) => name)).toEqual(['Firestore permission-denied']);
});

describe('a restart', () => {
  async function restartOn(answer: () => Promise<Response>) {
    await signedIn();
    await deleteApp(server.firebase.app);
    network.mockImplementation(answer);
    launch();
  }

  test.each(BAD_NETWORKS)('on %s keeps the user signed in', async (_, answer) => {
    await restartOn(answer);
    expect(await failureOf(checkIn())).toBeInstanceOf(Unreachable);

    network.mockImplementation(answering({ result: { now: 1 } }));
    expect(await checkIn()).toEqual({ now: 1 });
  });

  // The SDK drops its user for either and gives no reason, so the session asks for the standing.
  test.each([OUTAGE, ['a disabled account', authError('USER_DISABLED')]])(
    'on %s only loses the token',
    async (_, answer) => {
      await restartOn(answer);
      await expect(checkIn()).rejects.toThrow(TokenLost);
    },
  );
});

test.each([
  ['EMAIL_NOT_FOUND', 'Account not found — ask your administrator'],
  [
    'INVALID_LOGIN_CREDENTIALS',
    'Account not found — ask your administrator, or check your password',
  ],
  ['INVALID_PASSWORD', 'That password is not right. Try again, or reset it.'],
  ['USER_DISABLED', 'This account has been deactivated — ask your administrator'],
  ['TOO_MANY_ATTEMPTS_TRY_LATER', 'Too many tries. Wait a few minutes, then try again.'],
])('%s at sign-in is put in plain words', async (code, message) => {
  network.mockImplementation(authError(code));
  await expect(signIn()).rejects.toMatchObject({ message });
});

test.each(['USER_DISABLED', 'TOKEN_EXPIRED', 'USER_NOT_FOUND', 'INVALID_REFRESH_TOKEN'])(
  '%s in a token refresh loses the token, and the standing can still be asked for',
  async (code) => {
    await signedIn();
    expireToken();
    network.mockImplementation(authError(code));
    await expect(checkIn()).rejects.toThrow(TokenLost);

    network.mockImplementation(answering({ result: { standing: 'ended' } }));
    const request = {
      orgId: 'org',
      userId: 'user',
      device: { code: 'C2', secret: '' },
      signedInAt: 0,
    };
    expect(await server.call('standing', request)).toEqual({ standing: 'ended' });
  },
);

test('a batch of changes that takes a minute on one bar of signal is waited for', async () => {
  await signedIn();
  const reply = answering({ result: { now: 1 } });
  network.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(reply()), 60_000)),
  );
  const device = { code: 'C2', secret: '' };
  const sending = server.call('sync', {
    format: WIRE_FORMAT,
    userId: 'user',
    device,
    commands: [],
  });
  await jest.advanceTimersByTimeAsync(BULK_MS);
  expect(await sending).toEqual({ now: 1 });
});

test('a download that stopped part-way through a commit carries on after its last row', async () => {
  await signedIn();
  network.mockImplementation(answering([]));
  const after = { seq: 7, id: 'last' };
  await server.readRows({ orgId: 'org', scope: 'site', collection: 'items', after, limit: 1 });
  expect(JSON.parse(String(network.mock.lastCall?.[1]?.body)).structuredQuery.startAt).toEqual({
    before: false,
    values: [
      { integerValue: '7' },
      { referenceValue: expect.stringMatching(/site\/items\/last$/) },
    ],
  });
});

test('a new password is never sent for someone whose sign-in has been lost', async () => {
  network.mockClear();
  await expect(server.setPassword('a new password')).rejects.toThrow(TokenLost);
  expect(network).not.toHaveBeenCalled();
});
