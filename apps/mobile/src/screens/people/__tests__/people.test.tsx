import { configure, fireEvent, screen } from '@testing-library/react-native';

import { SHARED } from '@emberseal/domain/commands/collections';

import { memoryOffice, NEW_PASSWORD } from '../../../../../../test/support/memory/memoryOffice';
import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { renderApp } from '../../../../../../test/support/renderApp';

configure({ asyncUtilTimeout: 20_000 });

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

it('sets a password from a link without disturbing the colleague who is signed in', async () => {
  const { backend, invite, manager } = await memoryOffice();
  const email = 'new@emberseal.test';
  await invite(email);
  await renderApp(memoryServices(backend), {
    as: manager,
    url: `/set-password#${backend.mailer.codeFor(email)}`,
  });
  expect(await screen.findByText(/Test manager is signed in on this device/)).toBeOnTheScreen();

  await type('New password', NEW_PASSWORD);
  await press('Set password');
  await press('Continue as Test manager');
  expect(await screen.findByRole('button', { name: /Create site/ })).toBeOnTheScreen();
  expect(backend.accounts.withEmail(email)?.password).toBe(NEW_PASSWORD);
  expect(backend.accounts.get(manager.id).password).toBe(manager.password);
});

it('tells an admin whose mail failed, finds them among 2,000 people, and resends', async () => {
  const { backend, organisation, admin } = await memoryOffice();
  const crowd = Array.from({ length: 2000 }, (_, count) => ({
    id: `fitter-${count}`,
    name: `Fitter ${count}`,
    email: `f${count}@emberseal.test`,
    role: 'inspector' as const,
    active: true,
    teamIds: [],
  }));
  await organisation.put(SHARED, 'users', ...crowd);
  backend.mailer.takes = (address) => !address.startsWith('unlucky');
  await renderApp(memoryServices(backend), { as: admin, url: '/people' });
  expect((await screen.findAllByText(/^Fitter/)).length).toBeLessThan(100);

  await press(/Invite people/);
  await type(/E-mail addresses/, 'one@emberseal.test, UNLUCKY@emberseal.test\ntwo@emberseal.test');
  await press('Send 3 invitations');
  expect(await screen.findByText('2 invitations sent')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Unlucky <unlucky@emberseal.test>')).toBeOnTheScreen();

  await press('Close');
  await press('Discard');
  await type('Search people', 'unluck');
  await press(/Unlucky/);
  backend.mailer.takes = () => true;
  await press(/Resend/);
  expect(await screen.findByText(/Their link works until/)).toBeOnTheScreen();
  expect(backend.mailer.sent).toHaveLength(3);
});
