import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@emberseal/mobile/App';
import { deviceServices } from '@emberseal/mobile/src/sync/deviceServices';
import type { FirebaseServer } from '@emberseal/mobile/src/sync/firebase/FirebaseServer';
import { lazyServer } from '@emberseal/mobile/src/sync/firebase/lazyServer';

import { loopbackStore } from '../media/loopbackStore';
import { devStack, testStack, urlOf, type StackAddress } from '../stack/address';

/** A phone is told where the demo is. A page uses the stack whose range of ports it came from. */
function chooseStack(): StackAddress {
  if (Platform.OS === 'web')
    return Number(location.port) > testStack.portOffset ? testStack : devStack;
  return { ...devStack, host: process.env.EXPO_PUBLIC_DEV_HOST || devStack.host };
}

const stack = chooseStack();
let server: FirebaseServer | undefined;

async function loadServer() {
  const { laterServer } = await import('./laterServer');
  const { emulatedServer } = await laterServer();
  return (server ??= emulatedServer(stack));
}

async function token() {
  const { auth } = (await loadServer()).firebase;
  await auth.authStateReady();
  return auth.currentUser?.getIdToken();
}

const services = deviceServices({
  server: lazyServer(loadServer),
  mediaStore: loopbackStore({ url: urlOf(stack, 'media'), token }),
  appUrl: urlOf(stack, 'app'),
  reportError: console.error,
});

registerRootComponent(() => createElement(App, { services }));
