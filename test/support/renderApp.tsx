import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@emberseal/mobile/App';
import type { Services } from '@emberseal/mobile/src/sync/Services';

import { openSession, type Login } from './memory/openSession';

interface Options {
  /** Signs in and downloads first. With none, the app opens as the device was left. */
  as?: Login;
  /** Such as `/sites/ID`. */
  url?: string;
}

/** The real app on a device from `memoryServices`, once its first screen shows. */
export async function renderApp(services: Services, { as: login, url = '/' }: Options = {}) {
  if (login) await (await openSession(services, login)).session.stop();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`emberseal:/${url}`);
  const rendered = await render(<App services={services} />);
  await waitFor(() => screen.getAllByRole('heading'), { timeout: 30_000 });
  return rendered;
}
