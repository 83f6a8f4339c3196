import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const IDENTIFIER = 'app.emberseal';

const cameraAndMicrophone = {
  cameraPermission:
    'Emberseal uses the camera to photograph and film your work, and to scan labels.',
  microphonePermission: 'Emberseal uses the microphone to record sound with your videos.',
};

const labelLinks = (host: string) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host, pathPrefix: '/label/' }],
});

/** `folder` leads here from the Expo project being built. Labels that link to `host` open the app. */
export const appConfig = (folder: string, host?: string): ExpoConfig => ({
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
    associatedDomains: host ? [`applinks:${host}`] : undefined,
    infoPlist: {
      // Without this, iOS ends the app when Save Image is chosen on the share sheet.
      NSPhotoLibraryAddUsageDescription:
        'Emberseal saves a photo or video to your library only when you ask for a copy.',
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${folder}/assets/adaptive-icon.png`,
      monochromeImage: `${folder}/assets/adaptive-icon.png`,
      backgroundColor: '#0B5C73',
    },
    intentFilters: host ? [labelLinks(host)] : undefined,
    // Libraries ask for these. Writing to storage stays, since the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    `${folder}/plugins/leftToRight`,
    `${folder}/plugins/withoutCloudBackup`,
  ],
});

const [, appHost] = /^\s*https:\/\/([\w.-]+)/.exec(process.env.EXPO_PUBLIC_APP_URL ?? '') ?? [];

export default appConfig('.', appHost);
