import { DAY } from '@emberseal/domain/calendar/dates';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';

import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { openSession } from '../../../../../../test/support/memory/openSession';
import { renderApp } from '../../../../../../test/support/renderApp';

configure({ asyncUtilTimeout: 20_000 });

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const heading = (name: string) => screen.findByRole('heading', { name });

async function signIn({ email, password }: { email: string; password: string }) {
  await fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

async function offlineFor(days: number) {
  const site = await memorySite();
  const phone = memoryServices(site.backend);
  await (await openSession(phone, site.inspector)).session.stop();
  phone.setOnline(false);
  phone.clock.error = days * DAY;
  return { site, phone };
}

it('points an unknown address to the administrator, then follows the link that was opened', async () => {
  const site = await memorySite();
  await renderApp(memoryServices(site.backend), { url: '/settings' });
  await signIn({ email: 'nobody@emberseal.test', password: 'anything' });
  expect(await screen.findByText('Account not found — ask your administrator')).toBeOnTheScreen();

  await signIn(site.inspector);
  expect(await heading('Settings')).toBeOnTheScreen();
  await press('Back');
  expect(await heading('Portfolio')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create site/ })).toBeNull();
});

it('tells a viewer plainly that an admin’s page is not for them', async () => {
  const site = await memorySite();
  await renderApp(memoryServices(site.backend), { as: site.viewer, url: '/people' });
  expect(await heading('This page is not part of your role')).toBeOnTheScreen();
});

it('warns in the last five days offline', async () => {
  await renderApp((await offlineFor(26.5)).phone);
  expect(await screen.findByText('Find a signal within 4 days')).toBeOnTheScreen();
});

it('locks after 30 days offline, and opens again with an online sign-in', async () => {
  const { site, phone } = await offlineFor(31);
  await renderApp(phone);
  expect(screen.getByText('Locked after 30 days offline')).toBeOnTheScreen();
  await act(() => phone.setOnline(true));
  await signIn(site.inspector);
  expect(await heading('Portfolio')).toBeOnTheScreen();
});

it('tells a deactivated person why their data has gone', async () => {
  const { site, phone } = await offlineFor(1);
  await site.organisation.changePerson(site.inspector.id, { active: false });
  await renderApp(phone);
  await act(() => phone.setOnline(true));
  expect(await screen.findByText('Your account has been deactivated')).toBeOnTheScreen();
});

it('never shows an unreadable store as an empty one, and opens it once it can be read', async () => {
  const { phone } = await offlineFor(1);
  const openStorage = jest.fn(phone.openStorage).mockImplementationOnce(() => {
    throw new Error('The database is locked.');
  });
  await renderApp({ ...phone, openStorage });
  expect(await heading('Storage could not be read')).toBeOnTheScreen();
  await press('Try again');
  expect(await heading('Portfolio')).toBeOnTheScreen();
});
