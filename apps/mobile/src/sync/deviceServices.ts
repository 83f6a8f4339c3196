import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';

import { claimStore } from '../db/claimStore';
import { Observable } from '../db/Observable';
import { openFiles } from '../media/files/openFiles';
import { sha256 } from '../media/files/sha256';
import { onConnectionHint } from './onConnectionHint';
import type { Connection, Services } from './Services';

type Chosen = Pick<Services, 'server' | 'mediaStore' | 'appUrl' | 'reportError'>;

const ASK_AGAIN_MS = 3000;

function watchConnection(): Observable<Connection> {
  const connection = new Observable<Connection>('metered');
  // The probe would call a third party, and sync finds out for itself whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let asking: ReturnType<typeof setTimeout> | undefined;
  NetInfo.addEventListener(({ isConnected, type }) => {
    if (isConnected === false) connection.set('none');
    else connection.set(type === 'cellular' ? 'metered' : 'unmetered');
    // Word of a reconnection can go missing, which would leave sync waiting for ever.
    clearTimeout(asking);
    if (isConnected === false) asking = setTimeout(() => void NetInfo.refresh(), ASK_AGAIN_MS);
  });
  onConnectionHint(() => void NetInfo.refresh());
  return connection;
}

/** Completes what an entry point chooses with what every phone and browser provides. */
export function deviceServices(chosen: Chosen): Services {
  return {
    ...chosen,
    openStorage: createAsyncStorage,
    openFiles,
    sha256,
    claimStore,
    connection: watchConnection(),
    onForeground(listener) {
      const watching = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => watching.remove();
    },
    platform: Platform.OS,
    deviceTime: () => Date.now(),
    newId: randomUUID,
  };
}
