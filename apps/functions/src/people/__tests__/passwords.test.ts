import { MINUTE } from '@emberseal/domain/calendar/dates';

import { memoryOffice, NEW_PASSWORD } from '../../../../../test/support/memory/memoryOffice';
import { Phone } from '../../../../../test/support/memory/Phone';
import { answer } from '../../answer';

const TOO_MANY = { refused: expect.stringContaining('Too many') };

test('a forgotten password gets the same answers for any address, and only a login gets mail', async () => {
  const { backend, asAnyone, asAdmin, manager, viewer } = await memoryOffice();
  await asAdmin('setActive', { userId: viewer.id, active: false });
  for (const email of [manager.email, viewer.email, 'nobody@emberseal.test']) {
    for (let tries = 0; tries < 3; tries++) {
      expect(await asAnyone('requestReset', { email })).toEqual({ done: true });
    }
    expect(await asAnyone('requestReset', { email })).toEqual(TOO_MANY);
  }
  expect(backend.mailer.sent.map(({ to }) => to.address)).toEqual(Array(3).fill(manager.email));
});

test('the answer does not wait for a mail server that hangs', async () => {
  const { backend, asAnyone, manager } = await memoryOffice();
  backend.mailer.send = () => new Promise(() => {});
  expect(await asAnyone('requestReset', { email: manager.email })).toEqual({ done: true });
});

test('a reset link lasts an hour, and using it signs devices out', async () => {
  const office = await memoryOffice();
  const { backend, asAnyone, accept } = office;
  const { email } = office.manager;
  const phone = await Phone.signedIn(office, office.manager);
  await asAnyone('requestReset', { email });
  backend.clock.time += 60 * MINUTE;
  expect(await accept(backend.mailer.codeFor(email))).toHaveProperty('refused');

  await asAnyone('requestReset', { email });
  await accept(backend.mailer.codeFor(email));
  await phone.launch();
  expect(phone.state).toEqual({ phase: 'signedOut', because: 'ended' });
});

test('changing a password needs the old one, keeps this session, and ends a waiting link', async () => {
  const office = await memoryOffice();
  const { backend, asAnyone, accept } = office;
  const { id, email, password } = office.inspector;
  const phone = await Phone.signedIn(office, office.inspector);
  await asAnyone('requestReset', { email });
  backend.clock.time += MINUTE;

  await expect(phone.session.changePassword('guess', NEW_PASSWORD)).rejects.toThrow('not right');
  await phone.session.changePassword(password, NEW_PASSWORD);
  await phone.launch();
  expect(phone.state.phase).toBe('open');
  expect(backend.accounts.get(id).password).toBe(NEW_PASSWORD);
  expect(await accept(backend.mailer.codeFor(email))).toHaveProperty('refused');
});

test('one network gets 100 tries in five minutes at each call that needs no sign-in', async () => {
  const { backend, asAnyone, viewer } = await memoryOffice();
  const standing = {
    orgId: viewer.orgId,
    userId: viewer.id,
    device: await viewer.device(),
    signedInAt: 0,
  };
  const guess = { code: 'guess' };
  for (let tries = 0; tries < 100; tries++) {
    expect(await asAnyone('readLink', guess)).not.toEqual(TOO_MANY);
    await asAnyone('standing', standing);
  }
  expect(await asAnyone('readLink', guess)).toEqual(TOO_MANY);
  await expect(asAnyone('standing', standing)).rejects.toThrow('Too many');
  expect(await answer(backend, 'readLink', { userId: null, data: guess }, 'home')).not.toEqual(
    TOO_MANY,
  );
  backend.clock.time += 5 * MINUTE;
  expect(await asAnyone('standing', standing)).toEqual({ standing: 'good' });
});
