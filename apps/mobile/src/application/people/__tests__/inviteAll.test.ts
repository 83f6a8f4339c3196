import type { InviteRequest } from '@emberseal/domain/access/calls';
import { refuse } from '@emberseal/domain/commands/define';

import { Unreachable } from '../../../sync/Server';
import { inviteAll } from '../inviteAll';

/** Each person's name says what happens when they are invited. */
async function inviting(...names: string[]) {
  const stopper = new AbortController();
  const requests = names.map((name): InviteRequest => ({
    name,
    email: name,
    role: 'viewer',
    teamIds: [],
  }));
  async function invite({ name }: InviteRequest) {
    if (name === 'member') refuse('Already here.');
    if (name === 'offline') throw new Unreachable();
    if (name === 'stop') stopper.abort();
    return { mailed: name !== 'unmailed' };
  }
  const { sent, problems, remaining } = await inviteAll(requests, invite, {
    signal: stopper.signal,
    onProgress() {},
  });
  return [sent, problems.map(({ email }) => email), remaining.map(({ email }) => email)];
}

test('one failed mail or refusal does not hold up the rest of a list', async () => {
  expect(await inviting('a', 'unmailed', 'member', 'b')).toEqual([
    2,
    ['unmailed', 'member'],
    ['unmailed'],
  ]);
});

test('a dead mail server, a lost signal or Stop ends it, and keeps who is left', async () => {
  const three = Array(3).fill('unmailed');
  expect(await inviting('a', ...three, 'b')).toEqual([1, three, [...three, 'b']]);
  expect(await inviting('a', 'offline', 'b')).toEqual([1, ['offline'], ['offline', 'b']]);
  expect(await inviting('a', 'stop', 'b')).toEqual([2, [], ['b']]);
});
