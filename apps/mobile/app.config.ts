import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const IDENTIFIER = 'app.emberseal';

const cameraAndMicrophone = {
  cameraPermission:
    'Emberseal uses the camera to photograph and film your work, and to scan labels.',
  microphonePermission: 'Emberseal uses the microphone to record sound with your videos.',
};

/** `folder` leads here from the Expo project that is being built. */
export const appConfig = (folder: string): ExpoConfig => ({
  name: 'Emberseal',
  slug: 'emberseal',
  description: 'Fire stopping records, from installation through every annual audit',
  version,
  scheme: 'emberseal',
  platforms: ['ios', 'android', 'web'],
  icon: `${folder}/assets/icon.png`,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${folder}/assets/adaptive-icon.png`,
      monochromeImage: `${folder}/assets/adaptive-icon.png`,
      backgroundColor: '#0B5C73',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', lang: 'en-GB', favicon: `${folder}/assets/mark.png` },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${folder}/assets/mark.png`,
        imageWidth: 96,
        backgroundColor: '#FAF9F6',
        dark: { backgroundColor: '#111416' },
      },
    ],
    ['expo-camera', cameraAndMicrophone],
    [
      'expo-image-picker',
      {
        ...cameraAndMicrophone,
        photosPermission:
          'Emberseal attaches the photos and videos that you choose to your records.',
      },
    ],
    `${folder}/plugins/withoutCloudBackup`,
  ],
});

export default appConfig('.');
