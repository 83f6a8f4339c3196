import { act, renderHook, screen, waitFor } from '@testing-library/react-native';

import type { Steps } from '@emberseal/domain/lists/steps';

import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { renderApp } from '../../../../../../test/support/renderApp';
import { newSeal, roomEdit } from '../../../../../../test/support/seals';
import { useWorkedOut } from '../../../application/useWorkedOut';
import * as Rows from '../../../components/ListRow';
import { nextSlice } from '../../../db/slices';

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

describe('long work for a screen', () => {
  let stepsTaken = 0;
  let clock: jest.SpyInstance;
  beforeEach(async () => {
    clock = jest.spyOn(performance, 'now').mockImplementation(() => 4 * stepsTaken);
    await nextSlice();
  });
  afterEach(() => clock.mockRestore());

  function* working(answer: string, steps: number): Steps<string> {
    for (let step = 0; step < steps; step++) yield void stepsTaken++;
    return answer;
  }

  async function workOut(first: Steps<string>) {
    const renders: { answer?: string; steps: number }[] = [];
    function useCounted(steps: Steps<string> | undefined) {
      const before = stepsTaken;
      const answer = useWorkedOut(steps);
      renders.push({ answer, steps: stepsTaken - before });
      return answer;
    }
    return { renders, ...(await renderHook(useCounted, { initialProps: first })) };
  }

  test('a render takes only a few of its steps, and the last answer stands meanwhile', async () => {
    const { renders, result, rerender } = await workOut(working('by date', 40));
    await waitFor(() => expect(result.current).toBe('by date'));
    renders.length = 0;
    await rerender(working('by number', 40));
    await waitFor(() => expect(result.current).toBe('by number'));
    expect(renders.map(({ answer }) => answer)).toEqual(['by date', 'by number']);
    expect(Math.max(...renders.map(({ steps }) => steps))).toBeLessThan(4);
  });

  test('slow work never replaces a newer answer, and finished work can be asked for again', async () => {
    const quick = working('filtered', 0);
    const { result, rerender } = await workOut(working('everything', 40));
    await rerender(quick);
    expect(result.current).toBe('filtered');
    await rerender(undefined);
    expect(result.current).toBeUndefined();
    await rerender(quick);
    expect(result.current).toBe('filtered');
  });
});
