import { configure, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { renderApp } from '../../../../../../test/support/renderApp';
import { newSeal } from '../../../../../../test/support/seals';

configure({ asyncUtilTimeout: 20_000 });

const mockAskForCamera = jest.fn();

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    CameraView: (props: object) => <View testID="camera" {...props} />,
    useCameraPermissions: () => [null, mockAskForCamera],
  };
});
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

it('scans by torchlight, and offers a choice when two sites have the number', async () => {
  mockAskForCamera.mockResolvedValue({ granted: true });
  const { backend, siteId, teamId, admin, inspector } = await memorySite();
  await admin.run('site.create', 'annex', { name: 'Annex', reference: 'AN-01', teamId });
  await inspector.runAll([newSeal(siteId, 'K7-0001'), newSeal('annex', 'K7-0001')]);
  await renderApp(memoryServices(backend), { as: inspector, url: '/scan' });

  const camera = await screen.findByTestId('camera');
  await fireEvent.press(screen.getByLabelText('Torch'));
  expect(camera).toHaveProp('enableTorch', true);
  await fireEvent(camera, 'barcodeScanned', { data: 'https://app.emberseal.test/label/K7-0001' });
  expect(await screen.findByText('2 items match')).toBeOnTheScreen();
  expect(screen.getByText('Annex · Riser')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});

it('explains a refused camera, links to Settings, and offers a viewer no use for a blank', async () => {
  mockAskForCamera.mockResolvedValue({ granted: false });
  const { backend, viewer } = await memorySite();
  await renderApp(memoryServices(backend), { as: viewer, url: '/scan' });

  await fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
  await fireEvent.changeText(screen.getByLabelText('Or type its number'), 'B1-0007');
  await fireEvent.press(screen.getByRole('button', { name: 'Find item' }));
  expect(await screen.findByText('No item found')).toBeOnTheScreen();
  expect(screen.queryByText('Start a record')).toBeNull();
});
