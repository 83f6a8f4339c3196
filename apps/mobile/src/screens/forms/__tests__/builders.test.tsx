import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SHARED } from '@emberseal/domain/commands/collections';

import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { renderApp } from '../../../../../../test/support/renderApp';

const PATIENTLY = { timeout: 30_000 };

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENTLY));

test('on a phone, an admin renames a field, reads what changes and publishes it', async () => {
  const { backend, admin, organisation } = await memorySite();
  await renderApp(memoryServices(backend), { as: admin, url: '/forms/fire-damper' });
  await fireEvent.press(await screen.findByText('Room', {}, PATIENTLY));
  await fireEvent.changeText(screen.getByLabelText('Label'), 'Plant room');
  await press('Done');
  await press(/Publish$/);
  expect(screen.getByText('Renamed “Room” to “Plant room”')).toBeOnTheScreen();
  await press('Publish version 2');
  await waitFor(
    async () =>
      expect(await organisation.row(SHARED, 'forms', 'fire-damper')).toMatchObject({ version: 2 }),
    PATIENTLY,
  );
}, 120_000);
