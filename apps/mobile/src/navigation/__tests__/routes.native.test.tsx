import { passwordLink } from '@emberseal/domain/access/passwords';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';
import { labelUrl } from '@emberseal/domain/items/labels';
import { TILE_SIZE } from '@emberseal/domain/plans/tiles';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { memoryServices } from '../../../../../test/support/memory/memoryServices';
import { memorySite } from '../../../../../test/support/memory/memorySite';
import { renderApp } from '../../../../../test/support/renderApp';
import { newSeal } from '../../../../../test/support/seals';
import { routeNames, routes } from '../routes';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-haptics');
jest.mock('expo-camera', () => {
  const allow = async () => ({ granted: true });
  return { CameraView: 'CameraView', useCameraPermissions: () => [null, allow] };
});

configure({ asyncUtilTimeout: 20_000 });

const SITE_TABS = ['records', 'issues', 'inspections', 'documents'];

/** A site with one of everything, and the id of each under the name that routes give it. */
async function furnishedSite() {
  const site = await memorySite();
  const { siteId, buildingId, teamId, manager, inspector } = site;
  const [planId, itemId, inspectionId, issueId] = ['roof', 'A1', 'audit', 'gap'] as const;

  const tile = { hash: 'a'.repeat(64), type: 'image/jpeg', bytes: 1 } as const;
  const layers = [{ width: 800, height: 600, tiles: [tile] }];
  const drawing = { id: 'drawing', fileName: '', tileSize: TILE_SIZE, layers, thumbnail: tile };
  await manager.run('plan.add', siteId, {
    planId,
    buildingId,
    name: 'Roof',
    level: '',
    order: 0,
    drawing,
  });
  const pin = { planId, x: 0.5, y: 0.5 };
  await inspector.run('record.create', siteId, {
    ...newSeal(siteId, itemId).payload,
    pin,
    labelCode: 'STICKER',
  });
  const schedule = { teamId, dueDate: '2027-01-31', extent: WHOLE_SITE, repeatMonths: null };
  await manager.run('inspection.schedule', siteId, { inspectionId, type: 'periodic', ...schedule });
  await inspector.run('inspection.start', siteId, { inspectionId, page: 0, itemIds: [itemId] });
  const values = { title: 'Gap', severity: 'high' } as const;
  await inspector.run('issue.raise', siteId, { issueId, itemId: null, inspectionId: null, values });

  const ids: Record<string, string> = {
    ...{ siteId, buildingId, teamId, planId, itemId, inspectionId, issueId },
    ...{
      userId: inspector.id,
      formId: 'penetration-seal',
      workflowId: 'installation',
      code: 'BLANK',
    },
  };
  const urlOf = (path: string) => `/${path.replace(/:(\w+)/g, (_, name) => ids[name] ?? name)}`;
  return { site, urlOf, services: memoryServices(site.backend) };
}

/** Follows a link as a running app is handed one. */
async function follow(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, onLink]) => onLink({ url })));
}

beforeEach(() => jest.clearAllMocks());

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const pressBackKey = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
const hosts = (wanted: string) => screen.container.queryAll(({ type }) => type === wanted);

test('every screen opens on a phone with no fault and no warning', async () => {
  const complaints = (['error', 'warn'] as const).map((level) =>
    jest.spyOn(console, level).mockImplementation(),
  );
  const { site, urlOf, services } = await furnishedSite();
  const urls = (signedOut: boolean) =>
    routeNames
      .filter((name) => Boolean(routes[name].signedOut) === signedOut)
      .map((name) => urlOf(routes[name].path));
  const tabs = SITE_TABS.map((tab) => `${urlOf(routes.Site.path)}?tab=${tab}`);

  async function visit(url: string, as?: typeof site.admin) {
    await renderApp(services, { url, as });
    await waitFor(() => expect([url, hosts('ActivityIndicator').length]).toEqual([url, 0]));
    const logged = complaints.flatMap(({ mock }) => mock.calls);
    // Sync goes on in the background, outside the test's own steps.
    const warnings = logged.filter(([text]) => !String(text).includes('act(...)'));
    expect([url, ...services.reported, ...warnings].map(String)).toEqual([url]);
    await screen.unmount();
  }
  for (const url of urls(true)) await visit(url);
  await visit('/', site.admin);
  for (const url of [...urls(false), ...tabs]) await visit(url);
  for (const spy of complaints) spy.mockRestore();
}, 240_000);

test('a label read by the phone’s own camera opens its record', async () => {
  const { site, services } = await furnishedSite();
  await renderApp(services, { as: site.viewer });
  await follow(labelUrl(services.appUrl, 'STICKER'));
  expect(await screen.findByRole('heading', { name: 'A1' })).toBeOnTheScreen();
});

test('a password link is taken to the server, though nobody is signed in', async () => {
  const { services } = await furnishedSite();
  await renderApp(services, {});
  await screen.findByRole('button', { name: 'Sign in' });
  await follow(passwordLink('emberseal:/', 'spent'));
  expect(await screen.findByText(/has been used already/)).toBeOnTheScreen();
});

test('each result is felt through a glove', async () => {
  const { site, urlOf, services } = await furnishedSite();
  await renderApp(services, { as: site.inspector, url: urlOf(routes.Inspection.path) });
  await press('Pass');
  await waitFor(() => expect(notificationAsync).toHaveBeenCalledWith('success'));
  await press('Undo');
  await press('Not accessible');
  const [reason] = await screen.findAllByRole('radio');
  if (reason) await fireEvent.press(reason);
  await waitFor(() => expect(impactAsync).toHaveBeenCalled());
});

if (Platform.OS === 'android') {
  test('the back key leaves a pane first, and after a link goes up a level, not out', async () => {
    const { site, urlOf, services } = await furnishedSite();
    await renderApp(services, { as: site.inspector, url: urlOf(routes.Inspection.path) });
    await press('All items');
    await pressBackKey();
    expect(await screen.findByRole('button', { name: 'Pass' })).toBeOnTheScreen();
    await pressBackKey();
    expect(await screen.findByRole('heading', { name: 'Inspections' })).toBeOnTheScreen();
  });
}
