import { render, screen } from '@testing-library/react-native';

import { Bugsnag } from '../bugsnag';
import { startCrashReports } from '../crashReports';
import { MissingSettings } from '../MissingSettings';

afterEach(() => jest.restoreAllMocks());

test('an app built without a setting says which', async () => {
  await render(<MissingSettings names={['EXPO_PUBLIC_APP_URL']} />);
  expect(await screen.findByText('EXPO_PUBLIC_APP_URL')).toBeVisible();
});

test('crash reports start only with a key, and then take each reported error', () => {
  const start = jest.spyOn(Bugsnag, 'start').mockImplementation();
  const notify = jest.spyOn(Bugsnag, 'notify').mockImplementation();

  startCrashReports('');
  expect(start).not.toHaveBeenCalled();

  const error = new Error('Disk full');
  startCrashReports('key')(error);
  expect(start).toHaveBeenCalledWith(expect.objectContaining({ apiKey: 'key' }));
  expect(notify).toHaveBeenCalledWith(error);
});
