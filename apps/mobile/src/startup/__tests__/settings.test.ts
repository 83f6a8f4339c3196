import { readSettings } from '../settings';

const withSettings = (settings: Record<string, string>) => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  return readSettings();
};

afterEach(() => jest.restoreAllMocks());

test('a build names each setting that is absent or blank, and crash reports are optional', () => {
  const { missing } = withSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_APP_URL: ' ',
  });
  expect(missing).toEqual(['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'EXPO_PUBLIC_APP_URL']);
});

test('an address typed with a closing slash makes the same links as one without', () => {
  const { settings } = withSettings({ EXPO_PUBLIC_APP_URL: 'https://records.example.com/ ' });
  expect(settings.EXPO_PUBLIC_APP_URL).toBe('https://records.example.com');
});
