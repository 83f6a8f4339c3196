import { memoryBackend } from '../../../../../test/support/memory/memoryBackend';
import { setPassword } from '../../people/passwords';
import { provision } from '../provision';

const email = 'first@emberseal.test';
const ORDER = {
  name: 'Example Fire',
  timeZone: 'Europe/London',
  admin: 'First <FIRST@emberseal.test>',
};

test('repeating it finishes what failed, and otherwise changes nothing', async () => {
  const backend = memoryBackend();
  const { mailer } = backend;
  mailer.takes = () => false;
  await expect(provision(backend, ORDER)).rejects.toThrow('The invitation was not sent');
  mailer.takes = () => true;
  expect(await provision(backend, ORDER)).toContain(`An invitation was sent to ${email}`);
  expect(await provision(backend, ORDER)).toContain('has an invitation waiting');
  await provision(backend, { ...ORDER, resend: true });

  const data = { code: mailer.codeFor(email), password: 'batt and mastic' };
  await setPassword(backend, { userId: null, data });
  expect(await provision(backend, { ...ORDER, resend: true })).toContain('has accepted');
  await expect(provision(backend, { ...ORDER, name: 'Other' })).rejects.toThrow(
    'already has a login with Example Fire',
  );
  expect(mailer.sent).toHaveLength(2);
  expect(backend.database.peekAll('access')).toMatchObject([
    [expect.anything(), { role: 'admin', name: 'First' }],
  ]);
});

test('two customers of one name get an organisation each', async () => {
  const backend = memoryBackend();
  await provision(backend, ORDER);
  expect(await provision(backend, { ...ORDER, admin: 'second@emberseal.test' })).toContain(
    'was created',
  );
});

test.each([
  [{ timeZone: 'London' }, 'London is not a time zone'],
  [{ admin: 'first' }, 'Give one admin'],
])('%j is refused before anything is made', async (slip, message) => {
  const backend = memoryBackend();
  const commit = jest.spyOn(backend.database, 'commit');
  await expect(provision(backend, { ...ORDER, ...slip })).rejects.toThrow(message);
  expect(commit).not.toHaveBeenCalled();
});
