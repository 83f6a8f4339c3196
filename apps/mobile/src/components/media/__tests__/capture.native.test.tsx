import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { captureRef } from 'react-native-view-shot';

import { SHARED } from '@emberseal/domain/commands/collections';
import { attachmentsIn } from '@emberseal/domain/forms/answers';

import { evidenceForm } from '../../../../../../test/support/evidenceForm';
import { field, formWith } from '../../../../../../test/support/forms';
import { bytesOf, siteWithStore } from '../../../../../../test/support/media';
import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { renderApp } from '../../../../../../test/support/renderApp';
import { openFiles } from '../../../media/files/openFiles';
import { decoded, inCache, jpegOf, sceneIn } from './imaging';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-image-picker');
jest.mock('expo-document-picker');
jest.mock('expo-sharing');
jest.mock('expo-camera', () => ({ Camera: { requestMicrophonePermissionsAsync: jest.fn() } }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: Object.assign((props: object) => require('react').createElement('ExpoImage', props), {
    loadAsync: require('./imaging').loadAsync,
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: require('./imaging'),
}));

const PIPE = { width: 4032, height: 3024, shows: 'a pipe through a wall '.repeat(9) };
const ANDROID_UNKNOWN_LENGTH = -9.2e15;
const PATIENCE = { timeout: 30_000 };

const mock = (call: unknown) => call as jest.Mock;
const shot = (bytes: Uint8Array) => ({ assets: [{ uri: inCache(bytes), fileName: 'IMG/1.jpg' }] });
const find = (name: string) => screen.findByRole('button', { name }, PATIENCE);
const press = async (name: string) => fireEvent.press(await find(name));
const told = (words: RegExp) => screen.findByText(words, {}, PATIENCE);
const hosts = (prop: string) => screen.container.queryAll(({ props }) => prop in props);

type Publish = (site: Awaited<ReturnType<typeof siteWithStore>>) => Promise<{ blank: string }>;

async function openForm(publish: Publish = evidenceForm) {
  const site = await siteWithStore();
  const { blank } = await publish(site);
  const services = { ...memoryServices(site.backend, site), openFiles };
  await renderApp(services, { as: site.inspector, url: blank });
  return {
    site,
    async relaunch(meanwhile?: () => void) {
      await screen.unmount();
      meanwhile?.();
      await renderApp(services, { url: blank });
    },
    async submit() {
      await press('Submit');
      const records = () => site.organisation.rows(site.siteId, 'records');
      await waitFor(async () => {
        expect([(await records()).length, await site.awaited()]).toEqual([1, []]);
      }, PATIENCE);
      return (await records()).flatMap(({ values }) => attachmentsIn(values));
    },
    sent: (file?: { hash: string }) =>
      site.mediaStore.files.get(`${site.admin.orgId}/${site.siteId}/${file?.hash}`) ?? bytesOf(''),
  };
}

async function takePhoto() {
  mock(picker.launchCameraAsync).mockResolvedValueOnce(shot(jpegOf(PIPE)));
  await press('Take photo: Photo');
}

beforeEach(() => {
  mock(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  mock(Camera.requestMicrophonePermissionsAsync).mockResolvedValue({ granted: true });
  for (const entry of Paths.document.list()) entry.delete();
});

test('a photo outlives a restart, an emptied cache and a moved document directory', async () => {
  const { relaunch, submit, sent } = await openForm();
  await takePhoto();
  await press('Save photo');

  const moved = new Directory(Paths.document, 'after-update');
  const documents = jest.spyOn(Paths, 'document', 'get');
  await relaunch(() => {
    for (const entry of Paths.cache.list()) entry.delete();
    moved.create();
    new Directory(Paths.document, 'files').moveSync(moved);
    documents.mockReturnValue(moved);
  });
  await press('Open photo 1: Photo');
  await press('Save a copy');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(mock(shareAsync).mock.lastCall[0]);
  expect([shared.name, sceneIn(await shared.bytes())]).toEqual(['IMG 1.jpg', PIPE]);
  await press('Close');

  const [photo] = await submit();
  expect([...sent(photo?.original)]).toEqual([...jpegOf(PIPE)]);
  expect(sceneIn(sent(photo?.view))).toMatchObject({ width: 1600, height: 1200 });
  documents.mockRestore();
});

test('Next leads from one photo’s Markup to the camera of the next photo that is owed', async () => {
  const photos = ['Before', 'After'].map((name) => field(name, 'photo', { required: true }));
  const { submit } = await openForm(async ({ admin, siteId }) => {
    await admin.run('form.publish', SHARED, {
      formId: 'two',
      basedOn: 0,
      design: formWith(...photos),
    });
    return { blank: `/sites/${siteId}/new-record/item?formId=two` };
  });
  mock(picker.launchCameraAsync)
    .mockClear()
    .mockResolvedValueOnce(shot(jpegOf(PIPE)));
  await press('Take photo: Before');

  let closeCamera = (_: object) => {};
  mock(picker.launchCameraAsync).mockReturnValueOnce(new Promise((end) => (closeCamera = end)));
  await fireEvent.press(await told(/Next: After/));
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalledTimes(2));
  // iOS would not open its camera over a view that was closing.
  expect(screen.getByText('Next: After')).toBeOnTheScreen();

  await act(() => closeCamera(shot(jpegOf({ ...PIPE, width: 3024 }))));
  await waitFor(() => expect(screen.queryByText('Next: After')).toBeNull(), PATIENCE);
  await press('Save photo');
  await find('Open photo 1: After');
  expect(await submit()).toMatchObject([{ width: 4032 }, { width: 3024 }]);
});

test('a disk that fills at capture attaches nothing, says so, and spares earlier work', async () => {
  const { submit } = await openForm();
  await takePhoto();
  await press('Save photo');

  const copy = jest.spyOn(File.prototype, 'copy');
  copy.mockImplementation(async (target) => new File(target.uri).write('cut'));
  mock(picker.launchCameraAsync).mockResolvedValueOnce(shot(jpegOf({ ...PIPE, shows: 'a tray' })));
  await press('Take photo: Photo');
  await told(/Not saved: this device’s storage is full/);
  copy.mockRestore();
  expect(await submit()).toHaveLength(1);
});

test('a video of six minutes or no known length is refused; one of five is attached', async () => {
  const { submit, site } = await openForm();
  async function film(duration: number) {
    mock(createVideoPlayer).mockReturnValueOnce({
      addListener: (event: string, heard: (news: object) => void) =>
        event === 'sourceLoad' && heard({ duration }),
      generateThumbnailsAsync: async () => [decoded(PIPE)],
      release() {},
    });
    const video = bytesOf(`\0\0\0\x18ftypmp42 ${duration}`);
    mock(picker.launchCameraAsync).mockResolvedValueOnce(shot(video));
    await press('Record video: Clip');
  }
  await film(360);
  await told(/runs for 6:00. A video can be up to 5 minutes/);
  await film(ANDROID_UNKNOWN_LENGTH);
  await told(/in a form that this device cannot open/);
  await film(300.2);
  await find('Open video 1: Clip');
  expect(await submit()).toMatchObject([{ seconds: 300 }]);
  expect(site.uploaded().join()).not.toContain('360');
});

test('a denied microphone or camera links to Settings, and documents still work', async () => {
  await openForm();
  mock(openSettings).mockResolvedValue(undefined);
  mock(Camera.requestMicrophonePermissionsAsync).mockResolvedValue({ granted: false });
  await press('Record video: Clip');
  await told(/not allowed to use the microphone/);
  await press('Open Settings');

  mock(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await press('Take photo: Photo');
  await told(/not allowed to use the camera/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(2);

  const assets = [{ name: 'Label.jpg', uri: inCache(jpegOf(PIPE)) }];
  mock(getDocumentAsync).mockResolvedValueOnce({ assets });
  await press('Add document: Papers');
  await told(/Label.jpg/);
});

test('a blank is never stored as the marked-up copy, and the marks wait for another try', async () => {
  const { submit, sent } = await openForm();
  await takePhoto();
  await find('Save photo');
  const pans = jest.spyOn(Gesture, 'Pan');
  for (const frame of hosts('onLayout')) {
    await fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 400, height: 300 } } });
  }
  const { onTouchesDown, onTouchesUp } = pans.mock.results.at(-1)?.value.handlers;
  await act(() => {
    onTouchesDown({ allTouches: [{}], changedTouches: [{ x: 200, y: 150 }] });
    onTouchesUp({ allTouches: [], changedTouches: [{ x: 100, y: 75 }] });
  });

  async function captureShowing(shows: string) {
    await waitFor(() => expect(hosts('onDisplay')).toHaveLength(1));
    const [image] = hosts('onDisplay');
    const { width, height } = StyleSheet.flatten(image?.parent?.props.style);
    const size = { width: width * PixelRatio.get(), height: height * PixelRatio.get() };
    mock(captureRef).mockResolvedValueOnce(inCache(jpegOf({ ...size, shows })));
    await act(async () => image?.props.onDisplay());
    return size.width;
  }
  await press('Save photo');
  expect([await captureShowing(''), await captureShowing('')]).toEqual([4032, 2048]);
  await told(/could not be made. Your photo and marks are still here/);

  await press('Save photo');
  await captureShowing(`${PIPE.shows} and an arrow`);
  const [photo] = await submit();
  expect(photo?.markup?.marks.map(({ points }) => points.flat())).toEqual([
    [2016, 1512, 1008, 756],
  ]);
  expect(sceneIn(sent(photo?.markup?.flattened))).toMatchObject({ width: 4032, height: 3024 });
  expect(sceneIn(sent(photo?.original))).toEqual(PIPE);
});

if (Platform.OS === 'android') {
  test('killed behind the camera, the app comes back with its draft and the photo', async () => {
    const { relaunch, submit } = await openForm();
    await takePhoto();
    await press('Save photo');
    mock(picker.launchCameraAsync).mockReturnValueOnce(new Promise(() => {}));
    await press('Take photo: Photo');

    mock(picker.getPendingResultAsync).mockResolvedValue(shot(jpegOf({ ...PIPE, width: 3024 })));
    await relaunch();
    await press('Save photo');
    expect(await submit()).toMatchObject([{ width: 4032 }, { kind: 'photo', width: 3024 }]);
    expect(picker.getPendingResultAsync).toHaveBeenCalledTimes(1);
  });
}
