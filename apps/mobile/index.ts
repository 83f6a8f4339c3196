import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { startCrashReports } from './src/startup/crashReports';
import { MissingSettings } from './src/startup/MissingSettings';
import { readSettings } from './src/startup/settings';
import { deviceServices } from './src/sync/deviceServices';
import { lazyServer } from './src/sync/firebase/lazyServer';

const { settings, missing } = readSettings();

function buildServices() {
  const reportError = startCrashReports(settings.EXPO_PUBLIC_BUGSNAG_API_KEY);
  const project = {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
  return deviceServices({
    reportError,
    appUrl: settings.EXPO_PUBLIC_APP_URL,
    // A deployment hands its own MediaStore in here. Until then, files stay on the device.
    mediaStore: null,
    server: lazyServer(async () => {
      const { laterFirebase } = await import('./src/sync/firebase/laterFirebase');
      const { FirebaseServer } = await laterFirebase();
      return new FirebaseServer(project, reportError);
    }),
  });
}

const root =
  missing.length > 0
    ? createElement(MissingSettings, { names: missing })
    : createElement(App, { services: buildServices() });

registerRootComponent(() => root);
