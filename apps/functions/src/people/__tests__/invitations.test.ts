import { DAY } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';

import { memoryOffice, NEW_PASSWORD } from '../../../../../test/support/memory/memoryOffice';
import { Phone } from '../../../../../test/support/memory/Phone';
import { accessPath } from '../../database/paths';
import { inviteeId } from '../invitations';

const email = 'new@emberseal.test';
const DEAD = { refused: expect.stringContaining('expired') };

async function invited() {
  const office = await memoryOffice();
  await office.invite(email);
  const userId = inviteeId(office.admin.orgId, email);
  return { ...office, userId, code: office.backend.mailer.codeFor(email) };
}

test('an invitation makes the account, claims and row, and its link signs them in once', async () => {
  const office = await invited();
  const { backend, asAnyone, accept, code, userId, admin, siteId } = office;
  expect(backend.accounts.get(userId).claims).toEqual({ orgId: admin.orgId, role: 'inspector' });
  expect(await asAnyone('readLink', { code })).toMatchObject({ email, invited: true });
  expect(await asAnyone('setPassword', { code, password: 'short' })).toEqual({
    refused: 'Use at least 10 characters.',
  });

  expect(await Promise.all([accept(code), accept(code)])).toEqual([{ done: true }, DEAD]);
  const phone = await Phone.signedIn(office, { email, password: NEW_PASSWORD });
  expect(phone.view.summaries.get().map(({ site }) => site.id)).toEqual([siteId]);
  expect(await office.invite(email)).toEqual({ refused: 'New is already in the organisation.' });
});

test('the code is in no document, and no log holds it or the address', async () => {
  const { backend, accept, code } = await invited();
  const secret = code.replace(/.*\./, '');
  const links = backend.database.peekAll('links');
  await accept(`${code}x`);
  await accept(code);
  expect(links).toHaveLength(1);
  expect(JSON.stringify([links, backend.logged])).not.toMatch(new RegExp(`${secret}|@`));
});

test('a wrong, replaced, expired or cancelled code gets one answer', async () => {
  const { backend, asAdmin, accept, code, userId } = await invited();
  for (const wrong of ['', '../access', userId, `${userId}.guess`])
    expect(await accept(wrong)).toEqual(DEAD);

  await asAdmin('resendInvitation', { userId });
  expect(await accept(code)).toEqual(DEAD);
  backend.clock.time += 7 * DAY;
  expect(await accept(backend.mailer.codeFor(email))).toEqual(DEAD);

  await asAdmin('resendInvitation', { userId });
  await asAdmin('cancelInvitation', { userId });
  expect(await accept(backend.mailer.codeFor(email))).toEqual(DEAD);
  expect(backend.accounts.withEmail(email)).toBeUndefined();
  expect(backend.database.peek(accessPath(userId))).toBeNull();
});

test('someone who has accepted cannot be removed by cancelling', async () => {
  const { asAdmin, manager } = await memoryOffice();
  expect(await asAdmin('cancelInvitation', { userId: manager.id })).toEqual({
    refused: 'Test manager has already accepted their invitation.',
  });
});

test('when mail or Auth fails the admin is told, and a second try works', async () => {
  const { backend, organisation, invite, accept, admin } = await memoryOffice();
  const row = () => organisation.row(SHARED, 'users', inviteeId(admin.orgId, email));
  jest.spyOn(backend.accounts, 'create').mockRejectedValueOnce(new Error('Unavailable'));
  await expect(invite(email)).rejects.toThrow('Unavailable');
  expect((await row()).invitation?.mailed).toBe(false);

  backend.mailer.takes = () => false;
  expect(await invite(email)).toEqual({ mailed: false });
  expect((await row()).invitation?.mailed).toBe(false);

  backend.mailer.takes = () => true;
  expect(await invite(email)).toEqual({ mailed: true });
  await accept(backend.mailer.codeFor(email));
  expect((await row()).invitation).toBeUndefined();
});

test('an address in use at another organisation is left alone, and only its owner learns why', async () => {
  const { backend, invite, accept, asAdmin, admin } = await memoryOffice();
  const { manager: theirs } = await memoryOffice(backend);
  const before = { ...backend.accounts.get(theirs.id) };

  expect(await invite(theirs.email)).toEqual(await invite(email));
  expect(await accept(backend.mailer.codeFor(theirs.email))).toEqual({
    refused: expect.stringContaining('another organisation'),
  });
  await asAdmin('cancelInvitation', { userId: inviteeId(admin.orgId, theirs.email) });
  expect(backend.accounts.get(theirs.id)).toEqual(before);
});

test('an unanswered invitation from one organisation does not block that of another', async () => {
  const { backend } = await invited();
  const { invite, accept, admin } = await memoryOffice(backend);
  await invite(email);
  await accept(backend.mailer.codeFor(email));
  expect(backend.accounts.withEmail(email)?.claims?.orgId).toBe(admin.orgId);
});

test('whoever registered the address themselves gains nothing, and the owner replaces them', async () => {
  const { backend, invite, accept, admin } = await memoryOffice();
  await backend.accounts.create({ id: 'squatter', email, password: 'their own' });
  await invite(email);
  expect(backend.database.peek(accessPath('squatter'))).toBeNull();
  expect(backend.accounts.get('squatter').claims).toBeUndefined();

  await accept(backend.mailer.codeFor(email));
  expect(backend.accounts.withEmail(email)).toMatchObject({
    id: inviteeId(admin.orgId, email),
    password: NEW_PASSWORD,
  });
  expect(backend.accounts.all.has('squatter')).toBe(false);
});
