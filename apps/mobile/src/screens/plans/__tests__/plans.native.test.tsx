import type { FileRef } from '@emberseal/domain/media/model';
import { layerSizes, TILE_SIZE, tilesIn } from '@emberseal/domain/plans/tiles';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Gesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { memoryFile } from '../../../../../../test/support/memory/MemoryFiles';
import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { renderApp } from '../../../../../../test/support/renderApp';
import { newSeal } from '../../../../../../test/support/seals';
import { pickFiles } from '../../../media/capture/pickFiles';
import type { Answer, Job } from '../../../media/pdf/jobs';
import { NewRecordScreen } from '../../record/NewRecordScreen';

type Sent = { uid?: string; result?: unknown; error?: Error; props?: { job: Job } };

/** What Expo's bridge has sent into the web view. */
const mockSent: Sent[] = [];

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-haptics');
jest.mock('../../../media/capture/pickFiles');
jest.mock('../../record/RecordPane', () => ({}));
jest.mock('../../record/NewRecordScreen', () => ({ NewRecordScreen: jest.fn(() => null) }));
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://bundler.test' }),
}));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  function injectJavaScript(script: string) {
    mockSent.push(JSON.parse(/\{"detail".*\}/.exec(script)?.[0] ?? '').detail.data);
  }
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ injectJavaScript }));
      return createElement('WebView', { ...props, testID: 'web view' });
    },
  };
});

const press = async (name: string) => fireEvent.press(await screen.findByText(name));
const webView = () => screen.getByTestId('web view', { includeHiddenElements: true }).props;

/** Plays the canvas page's part, by calling the app as it would. */
async function callApp(actionId: string, ...args: unknown[]) {
  const uid = String(mockSent.length);
  const data = JSON.stringify({ type: '$$native_action', data: { uid, actionId, args } });
  await act(() => webView().onMessage({ nativeEvent: { data } }));
  return mockSent.find((sent) => sent.uid === uid);
}

const nextJob = (task: Job['task']) =>
  waitFor(() => {
    const job = mockSent.findLast(({ props }) => props)?.props?.job;
    if (job?.task !== task) throw new Error(`The app has not asked for ${task}.`);
    return job;
  });

const answer = async (task: Job['task'], given: Answer) =>
  callApp('finish', (await nextJob(task)).id, given);

const SIZE = { width: 800, height: 600 };

async function startUpload() {
  mockSent.length = 0;
  const site = await memorySite();
  const file = memoryFile(new TextEncoder().encode('%PDF-1.7'));
  jest.mocked(pickFiles).mockResolvedValue([{ name: 'Roof.pdf', file }]);
  const url = `/sites/${site.siteId}/buildings/${site.buildingId}/upload`;
  await renderApp(memoryServices(site.backend), { as: site.manager, url });
  await press('Choose files');
  await nextJob('count');
  expect((await callApp('readPart', 0, 4))?.result).toBe(btoa('%PDF'));
  await answer('count', 1);
  await answer('picture', { ...SIZE, storedSize: SIZE, uri: 'data:,' });
  await press('Add plan');
  await nextJob('tiles');
  return () => site.organisation.rows(site.siteId, 'plans');
}

test('a phone draws a plan in a web view, and stores the tiles that come back as text', async () => {
  const plans = await startUpload();
  const tile = (await callApp('keepTile', btoa('a tile')))?.result as FileRef;
  await answer('tiles', { layers: [{ ...SIZE, tiles: [tile] }], thumbnail: tile });
  await waitFor(async () =>
    expect(await plans()).toMatchObject([{ name: 'Roof', ...SIZE, thumbnail: { bytes: 6 } }]),
  );
});

test('Cancel stops the drawing at its next tile, and a web view that runs out of memory is explained', async () => {
  const plans = await startUpload();
  await press('Cancel');
  const refusal = await callApp('keepTile', btoa('a tile'));
  await callApp('fail', (await nextJob('tiles')).id, refusal?.error?.message);
  expect(refusal?.error?.message).toBe('Cancelled.');

  await press('Add plan');
  await act(() => webView().onRenderProcessGone());
  expect(await screen.findByText(/ran out of memory/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('Roof');
  expect(await plans()).toEqual([]);
});

async function openHugePlan(...numbers: string[]) {
  const site = await memorySite();
  const { siteId, buildingId } = site;
  const tile = { hash: 'a'.repeat(64), type: 'image/jpeg', bytes: 1 } as const;
  const layers = layerSizes({ width: 7200, height: 7200 }).map((size) => ({
    ...size,
    tiles: tilesIn(size).map(() => tile),
  }));
  const drawing = { id: 'drawing', fileName: '', tileSize: TILE_SIZE, layers, thumbnail: tile };
  const plan = { planId: 'plan', buildingId, name: 'Roof', level: '', order: 0, drawing };
  await site.manager.run('plan.add', siteId, plan);
  const pin = { planId: 'plan', x: 0.5, y: 0.5 };
  for (const number of numbers) {
    await site.inspector.run('record.create', siteId, { ...newSeal(siteId, number).payload, pin });
  }
  await renderApp(memoryServices(site.backend), {
    as: site.inspector,
    url: `/sites/${siteId}/plans/plan`,
  });
}

test('Find by number goes to the one match, though Enter comes before the search has answered', async () => {
  await openHugePlan('A1', 'B2');
  await fireEvent.press(await screen.findByRole('button', { name: 'Find by number' }));
  await screen.findByText('2 pins');
  const { onChangeText, onSubmitEditing } = screen.getByLabelText('Number, label or room').props;
  const enter = (text: string) =>
    act(() => {
      onChangeText(text);
      onSubmitEditing();
    });

  await enter('Z9');
  await screen.findByText('No pin matches');
  await enter('b2');
  await screen.findByRole('button', { name: 'Open record' });
  expect(screen.getByText('B2')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Number, label or room')).toBeNull();
});

test('huge bitmap: a 7,200 px plan opens with its pin, and a long press starts a record at its exact fraction', async () => {
  const holds = jest.spyOn(Gesture, 'LongPress');
  await openHugePlan('A1');
  const layout = { width: 400, height: 600 };
  let canvas = (await screen.findByText(/not been uploaded yet/)).parent;
  while (canvas && !canvas.props.onLayout) canvas = canvas.parent;
  await act(() => canvas?.props.onLayout({ nativeEvent: { layout } }));
  const marker = await screen.findByRole('button', { name: 'Pin A1, Draft' });
  expect(marker).toHaveProp('accessibilityActions', [{ name: 'activate' }]);

  const hold = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 100, y: 400 }));
  await act(() => fireGestureHandler(holds.mock.results.at(-1)?.value, hold));
  await waitFor(() => expect(NewRecordScreen).toHaveBeenCalled());
  const opened = jest.mocked(NewRecordScreen).mock.lastCall?.[0];
  expect(opened?.route.params).toMatchObject({ planId: 'plan', x: 0.25, y: 0.75 });
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
