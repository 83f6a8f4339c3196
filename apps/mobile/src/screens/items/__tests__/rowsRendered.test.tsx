import { act, screen } from '@testing-library/react-native';

import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { renderApp } from '../../../../../../test/support/renderApp';
import { newSeal, roomEdit } from '../../../../../../test/support/seals';
import * as Rows from '../../../components/ListRow';

test('a list of 600 records draws a screenful, and a colleague’s edit redraws one row', async () => {
  const { backend, siteId, manager, inspector } = await memorySite();
  await manager.runAll(Array.from({ length: 600 }, (_, seal) => newSeal(siteId, `s${seal}`)));
  const drawn = jest.spyOn(Rows, 'ListRow');
  const sealsDrawn = () => [...new Set(drawn.mock.calls.map(([{ title }]) => title))];

  await renderApp(memoryServices(backend), { as: inspector, url: `/sites/${siteId}?tab=records` });
  await screen.findAllByText(/Riser/, {}, { timeout: 20_000 });
  const [first = '', ...others] = sealsDrawn();
  expect(others.length).toBeGreaterThan(1);
  expect(others.length).toBeLessThan(40);

  drawn.mockClear();
  backend.clock.time += 60_000;
  await act(() => manager.runAll([roomEdit(siteId, first, 'Lobby')]));
  await screen.findByText(/Lobby/, {}, { timeout: 20_000 });
  expect(sealsDrawn()).toEqual([first]);
}, 120_000);
