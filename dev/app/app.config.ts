import 'tsx/cjs';

import { appConfig } from '@emberseal/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

// Its own identifier, so that installing the demo never replaces the real app or its unsent work.
const IDENTIFIER = 'app.emberseal.demo';
const real = appConfig('../../apps/mobile');

export default {
  ...real,
  ios: { ...real.ios, bundleIdentifier: IDENTIFIER },
  android: { ...real.android, package: IDENTIFIER },
} satisfies ExpoConfig;
