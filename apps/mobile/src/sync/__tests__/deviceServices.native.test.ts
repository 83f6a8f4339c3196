import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { memoryBackend } from '../../../../../test/support/memory/memoryBackend';
import { MemoryServer } from '../../../../../test/support/memory/MemoryServer';
import { shareFile } from '../../media/files/shareFile';
import { deviceServices } from '../deviceServices';

jest.mock('expo-sharing');
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const services = deviceServices({
  server: new MemoryServer(memoryBackend()),
  mediaStore: null,
  appUrl: 'https://app.emberseal.test',
  reportError: jest.fn(),
});

test('a phone tells Wi-Fi from mobile data, and keeps asking while it has neither', () => {
  jest.useFakeTimers();
  const [hear] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  const connections = ['wifi', 'cellular', 'none'].map((type) => {
    hear?.({ type, isConnected: type !== 'none' } as NetInfoState);
    return services.connection.get();
  });
  expect(connections).toEqual(['unmetered', 'metered', 'none']);
  jest.runOnlyPendingTimers();
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

test('coming back to the app is heard and checks the connection, and leaving it does neither', () => {
  const onReturn = jest.fn();
  services.onForeground(onReturn);
  jest.mocked(NetInfo.refresh).mockClear();
  for (const [, hear] of jest.mocked(AppState.addEventListener).mock.calls) {
    for (const state of ['inactive', 'background', 'active'] as const) hear(state);
  }
  expect(onReturn).toHaveBeenCalledTimes(1);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('wiping a site leaves no copy of its files that was shared or decoded', async () => {
  const files = services.openFiles('leaver');
  const content = new Uint8Array([1, 2, 3]);
  await files.save('site', { hash: 'a'.repeat(64), type: 'image/jpeg', bytes: 3 }, content);
  await shareFile({ name: 'Riser.jpg', type: 'image/jpeg', content });
  const [sharedUri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(new File(sharedUri).exists).toBe(true);

  await files.clear('site');
  expect(await files.scopes()).toEqual([]);
  expect(new File(sharedUri).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
