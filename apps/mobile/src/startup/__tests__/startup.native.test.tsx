import { render, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { darkTheme } from '../../theme/palette';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Bugsnag } from '../bugsnag';
import { startCrashReports } from '../crashReports';
import { MissingSettings } from '../MissingSettings';

jest.mock('expo-status-bar', () => ({ StatusBar: 'StatusBar' }));
jest.mock('expo-system-ui');

afterEach(() => jest.restoreAllMocks());

test('an app built without a setting says which', async () => {
  await render(<MissingSettings names={['EXPO_PUBLIC_APP_URL']} />);
  expect(await screen.findByText('EXPO_PUBLIC_APP_URL')).toBeVisible();
});

test('the dark theme reaches the status bar, and the ground that shows as a phone turns', async () => {
  await render(<ThemeProvider choice="dark">{null}</ThemeProvider>);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(darkTheme.colours.page);
  const [bar] = screen.container.queryAll(({ type }) => type === 'StatusBar');
  expect(bar?.props.style).toBe('light');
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
